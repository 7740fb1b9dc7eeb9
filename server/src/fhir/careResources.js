import { getTreatmentPhase } from '@curvalis/domain/treatments/treatmentPhase';
import { addMinutes } from 'date-fns';
import { buildHl7Coding, buildReference } from './elements.js';

const RXNORM_SYSTEM = 'http://www.nlm.nih.gov/research/umls/rxnorm';
const STATUSES_BY_PHASE = {
	planned: 'intended',
	ongoing: 'active',
	ended: 'completed',
	stopped: 'stopped',
};

export function buildEncounter(consultation) {
	return {
		resourceType: 'Encounter',
		id: consultation.id,
		status: 'finished',
		class: buildHl7Coding('v3-ActCode', 'AMB'),
		subject: buildReference('Patient', consultation.patientId),
		participant: [{ individual: buildReference('Practitioner', consultation.authorId) }],
		period: { start: consultation.date },
		reasonCode: [{ text: consultation.reason }],
		serviceProvider: buildReference('Organization', consultation.spaceId),
	};
}

function listTreatmentNotes({ ingredients, allergyAcknowledgement, acknowledgedBy }) {
	return [
		ingredients.length > 0 ? { text: `Ingredients: ${ingredients.join(', ')}` } : null,
		allergyAcknowledgement && {
			authorReference: buildReference('Practitioner', acknowledgedBy),
			time: allergyAcknowledgement.acknowledgedAt,
			text: `Allergy warning acknowledged: ${allergyAcknowledgement.allergies.join(', ')}`,
		},
	];
}

export function buildMedicationStatement(treatment, currentDate) {
	const { rxcui, dose, route, frequency } = treatment;
	return {
		resourceType: 'MedicationStatement',
		id: treatment.id,
		status: STATUSES_BY_PHASE[getTreatmentPhase(treatment, currentDate)],
		medicationCodeableConcept: {
			coding: rxcui && [{ system: RXNORM_SYSTEM, code: rxcui }],
			text: treatment.drugName,
		},
		subject: buildReference('Patient', treatment.patientId),
		effectivePeriod: { start: treatment.startDate, end: treatment.endDate },
		dateAsserted: treatment.createdAt,
		informationSource: buildReference('Practitioner', treatment.authorId),
		note: listTreatmentNotes(treatment),
		dosage: [
			{
				text: [dose, route, frequency].filter(Boolean).join(', '),
				timing: { code: { text: frequency } },
				route: { text: route },
			},
		],
	};
}

export function buildAppointment(appointment) {
	const { start, durationMin, patientId, practitionerId } = appointment;
	return {
		resourceType: 'Appointment',
		id: appointment.id,
		status: 'booked',
		start,
		end: addMinutes(start, durationMin).toISOString(),
		minutesDuration: durationMin,
		created: appointment.createdAt,
		comment: appointment.note,
		participant: [
			buildReference('Patient', patientId),
			buildReference('Practitioner', practitionerId),
		]
			.filter(Boolean)
			.map((actor) => ({ actor, status: 'accepted' })),
	};
}

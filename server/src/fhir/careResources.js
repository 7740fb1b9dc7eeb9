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
		subject: buildReference(consultation.patientId),
		participant: [{ individual: buildReference(consultation.authorId) }],
		period: { start: consultation.date },
		reasonCode: [{ text: consultation.reason }],
		serviceProvider: buildReference(consultation.spaceId),
	};
}

function listTreatmentNotes({ ingredients, allergyAcknowledgement, acknowledgedBy }) {
	return [
		ingredients.length > 0 ? { text: `Ingredients: ${ingredients.join(', ')}` } : null,
		allergyAcknowledgement && {
			authorReference: buildReference(acknowledgedBy),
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
		subject: buildReference(treatment.patientId),
		effectivePeriod: { start: treatment.startDate, end: treatment.endDate },
		dateAsserted: treatment.createdAt,
		informationSource: buildReference(treatment.authorId),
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
		participant: [patientId, practitionerId]
			.filter(Boolean)
			.map((id) => ({ actor: buildReference(id), status: 'accepted' })),
	};
}

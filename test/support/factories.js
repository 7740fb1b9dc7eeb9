import { SPECIALTIES } from '@curvalis/domain/catalogue/specialties';

// Valid payloads. Those of a patient's children need a `patientId` in `overrides`.

export function buildPatient(overrides) {
	return {
		lastName: 'Moreau',
		firstName: 'Hélène',
		birthDate: '1959-03-14',
		sex: 'f',
		recordNumber: null,
		allergies: [],
		hasNoKnownAllergies: false,
		contacts: '',
		...overrides,
	};
}

/** Returns PHQ-9 answers that sum to `total`, filled from item 1, so item 9 is 0 up to a total of 24. */
export function buildPhq9Answers(total) {
	const getAnswer = (index) => Math.min(3, Math.max(0, total - 3 * index));
	return Object.fromEntries(
		Array.from({ length: 9 }, (_, index) => [`q${index + 1}`, getAnswer(index)]),
	);
}

export function buildEvaluation(overrides) {
	return {
		templateId: 'phq-9',
		templateVersion: 1,
		answers: buildPhq9Answers(9),
		date: '2026-11-02T09:00:00.000Z',
		...overrides,
	};
}

export function buildNote(overrides) {
	return { text: 'Sleeping better.', ...overrides };
}

export function buildConsultation(overrides) {
	return { date: '2026-11-02T09:00:00.000Z', reason: 'Follow-up', note: 'Stable.', ...overrides };
}

export function buildTreatment(overrides) {
	return {
		drugName: 'Sertraline',
		dose: '50 mg',
		route: 'oral',
		frequency: 'once daily',
		startDate: '2026-11-02',
		...overrides,
	};
}

export function buildAppointment(overrides) {
	return { start: '2027-03-29T07:00:00.000Z', durationMin: 30, ...overrides };
}

/** A custom template whose total is its one number item, `pain`. */
export function buildTemplate(overrides) {
	return {
		title: 'Pain diary',
		specialty: SPECIALTIES[0],
		recommended: false,
		isCheckIn: false,
		items: [
			{ key: 'pain', label: 'Pain', type: 'number', options: [], min: 0, max: 20, required: true },
		],
		bands: [
			{ from: 0, to: 9, label: 'Mild', priority: 'none' },
			{ from: 10, to: 20, label: 'Severe', priority: 'high' },
		],
		...overrides,
	};
}

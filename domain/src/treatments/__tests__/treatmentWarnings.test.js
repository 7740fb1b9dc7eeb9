import { getTreatmentWarnings, reviewTreatment } from '../treatmentWarnings.js';

const AMOXICILLIN = {
	drugName: 'Amoxicillin',
	ingredients: [],
	status: 'active',
	startDate: '2027-01-04',
	endDate: null,
	allergyAcknowledgement: null,
};
const ACKNOWLEDGEMENT = { allergies: ['penicillin'], acknowledgedAt: '2027-01-04T09:00:00.000Z' };
const ACKNOWLEDGED = { ...AMOXICILLIN, allergyAcknowledgement: ACKNOWLEDGEMENT };

function reviewChanges(previous, changes, allergies = ['penicillin']) {
	const values = { ...AMOXICILLIN, ...changes };
	return reviewTreatment({ values, previous, allergies, currentDate: '2027-01-08' });
}

test('an acknowledgement covers only the allergies that it lists', () => {
	expect(getTreatmentWarnings(ACKNOWLEDGED, ['penicillin', 'Augmentin'])).toMatchObject([
		{ allergy: 'penicillin', isAcknowledged: true },
		{ allergy: 'Augmentin', isAcknowledged: false },
	]);
});

test('a new treatment with a warning must be acknowledged', () => {
	expect(reviewChanges(undefined, {}).mustAcknowledge).toBe(true);
});

test('a change of dose keeps the acknowledgement', () => {
	expect(reviewChanges(ACKNOWLEDGED, { dose: '1 g' })).toMatchObject({
		allergyAcknowledgement: ACKNOWLEDGEMENT,
		mustAcknowledge: false,
	});
});

test('a change to another matching drug must be acknowledged again', () => {
	expect(reviewChanges(ACKNOWLEDGED, { drugName: 'Ampicillin' }).mustAcknowledge).toBe(true);
});

test('a change to a drug without a warning drops the acknowledgement', () => {
	expect(
		reviewChanges(ACKNOWLEDGED, { drugName: 'Doxycycline' }).allergyAcknowledgement,
	).toBeNull();
});

test('an allergy added after the acknowledgement must be acknowledged', () => {
	expect(reviewChanges(ACKNOWLEDGED, {}, ['penicillin', 'Augmentin']).mustAcknowledge).toBe(true);
});

test('stopping a flagged treatment needs no acknowledgement', () => {
	expect(reviewChanges(AMOXICILLIN, { status: 'stopped' }).mustAcknowledge).toBe(false);
});

test('resuming a treatment that matches a new allergy must be acknowledged', () => {
	const stopped = { ...AMOXICILLIN, status: 'stopped' };

	expect(reviewChanges(stopped, { status: 'active' }).mustAcknowledge).toBe(true);
});

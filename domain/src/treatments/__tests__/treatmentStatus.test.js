import { resumeTreatment, stopTreatment } from '../treatmentStatus.js';

const CURRENT_DATE = '2027-01-08';
const ONGOING = { status: 'active', startDate: '2026-10-08', endDate: null };

test('stopping a treatment ends it today', () => {
	const treatment = stopTreatment({ ...ONGOING, endDate: '2027-03-01' }, CURRENT_DATE);

	expect(treatment).toMatchObject({ status: 'stopped', endDate: CURRENT_DATE });
});

test('stopping a treatment keeps an earlier end date', () => {
	const treatment = stopTreatment({ ...ONGOING, endDate: '2027-01-02' }, CURRENT_DATE);

	expect(treatment.endDate).toBe('2027-01-02');
});

test('stopping a planned treatment sets no end before its start', () => {
	const treatment = stopTreatment({ ...ONGOING, startDate: '2027-02-01' }, CURRENT_DATE);

	expect(treatment).toMatchObject({ status: 'stopped', endDate: null });
});

test('resuming on the day of the stop keeps the start date', () => {
	expect(resumeTreatment(stopTreatment(ONGOING, CURRENT_DATE), CURRENT_DATE)).toEqual(ONGOING);
});

test('resuming after a break starts today', () => {
	const treatment = resumeTreatment(stopTreatment(ONGOING, '2026-12-01'), CURRENT_DATE);

	expect(treatment).toEqual({ status: 'active', startDate: CURRENT_DATE, endDate: null });
});

test('resuming keeps a future end date', () => {
	const stopped = { ...ONGOING, status: 'stopped', endDate: '2027-01-15' };

	expect(resumeTreatment(stopped, CURRENT_DATE).endDate).toBe('2027-01-15');
});

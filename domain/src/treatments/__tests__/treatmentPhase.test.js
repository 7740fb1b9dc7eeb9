import { getTreatmentPhase, groupTreatments } from '../treatmentPhase.js';

const CURRENT_DATE = '2027-01-08';

test.each([
	['active', '2027-01-08', null, 'ongoing'],
	['active', '2027-01-01', '2027-01-08', 'ongoing'],
	['active', '2027-01-01', '2027-01-07', 'ended'],
	['active', '2027-01-09', null, 'planned'],
	['stopped', '2027-01-01', '2027-01-08', 'stopped'],
])('status %s from %s to %s is %s', (status, startDate, endDate, expected) => {
	expect(getTreatmentPhase({ status, startDate, endDate }, CURRENT_DATE)).toBe(expected);
});

test('groups planned with active treatments and ended with stopped ones, most recent first', () => {
	const ongoing = { status: 'active', startDate: '2026-03-01', endDate: null };
	const planned = { status: 'active', startDate: '2027-02-01', endDate: null };
	const ended = { status: 'active', startDate: '2026-06-01', endDate: '2026-06-07' };
	const stopped = { status: 'stopped', startDate: '2025-01-01', endDate: '2026-12-01' };

	const groups = groupTreatments([ongoing, ended, planned, stopped], CURRENT_DATE);

	expect(groups).toEqual({ active: [planned, ongoing], stopped: [stopped, ended] });
});

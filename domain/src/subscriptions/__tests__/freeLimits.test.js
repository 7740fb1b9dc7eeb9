import { addReportShare, countRemainingReportShares, isReportShareFree } from '../freeLimits.js';

function buildJanuaryShares(reportCount) {
	const reportIds = Array.from({ length: reportCount }, (_, index) => `report-${index}`);
	return { month: '2027-01', reportIds };
}

test.each([
	['the tenth report of a month', 9, { reportId: 'new', month: '2027-01' }, true],
	['the eleventh report of a month', 10, { reportId: 'new', month: '2027-01' }, false],
	['a report that is already counted', 10, { reportId: 'report-3', month: '2027-01' }, true],
	['the first report of the next month', 10, { reportId: 'new', month: '2027-02' }, true],
])('decides whether %s is free to share', (_title, reportCount, share, expected) => {
	expect(isReportShareFree(buildJanuaryShares(reportCount), share)).toBe(expected);
});

test('counts a report that is shared twice once', () => {
	const share = { reportId: 'report-0', month: '2027-01' };

	const shares = addReportShare(addReportShare(null, share), share);

	expect(countRemainingReportShares(shares, '2027-01')).toBe(9);
});

test("drops the previous month's reports at the first share of a month", () => {
	const shares = addReportShare(buildJanuaryShares(10), { reportId: 'new', month: '2027-02' });

	expect(shares).toEqual({ month: '2027-02', reportIds: ['new'] });
});

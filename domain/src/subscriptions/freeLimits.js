export const MAX_FREE_OWNED_SPACES = 1;
export const MAX_FREE_REPORT_SHARES = 10;

// `shares` is `{ month, reportIds }`, the reports shared in one YYYY-MM month, or null.
function listSharedReportIds(shares, month) {
	return shares?.month === month ? shares.reportIds : [];
}

export function countRemainingReportShares(shares, month) {
	return Math.max(0, MAX_FREE_REPORT_SHARES - listSharedReportIds(shares, month).length);
}

/** A report counts once a month, because the share sheet does not say whether it was cancelled. */
export function isReportShareFree(shares, { reportId, month }) {
	return (
		countRemainingReportShares(shares, month) > 0 ||
		listSharedReportIds(shares, month).includes(reportId)
	);
}

export function addReportShare(shares, { reportId, month }) {
	return { month, reportIds: [...new Set([...listSharedReportIds(shares, month), reportId])] };
}

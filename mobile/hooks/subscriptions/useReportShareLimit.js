import {
	addReportShare,
	countRemainingReportShares,
	isReportShareFree,
} from '@curvalis/domain/subscriptions/freeLimits';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { usePaywall } from '@/hooks/subscriptions/usePaywall';
import { usePreference } from '@/hooks/account/usePreference';
import { useSubscription } from '@/hooks/subscriptions/useSubscription';

/**
 * Applies the free plan's monthly limit on shared report PDFs. `shareWithinLimit(reportId, share)`
 * awaits `share()` and counts the report, or past the limit opens the Paywall and calls `share`
 * after a purchase. `remainingCount` is null for a subscriber.
 */
export function useReportShareLimit() {
	const { hasPremium } = useSubscription();
	const { requirePremium } = usePaywall('reports');
	const [shares, setShares] = usePreference('reportShares', null);
	const month = useCurrentDate().slice(0, 'YYYY-MM'.length);

	async function shareWithinLimit(reportId, share) {
		if (hasPremium || !isReportShareFree(shares, { reportId, month })) {
			await requirePremium(share);
			return;
		}
		await share();
		await setShares(addReportShare(shares, { reportId, month }));
	}

	return {
		remainingCount: hasPremium ? null : countRemainingReportShares(shares, month),
		shareWithinLimit,
	};
}

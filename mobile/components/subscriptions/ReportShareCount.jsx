import { MAX_FREE_REPORT_SHARES } from '@curvalis/domain/subscriptions/freeLimits';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useReportShareLimit } from '@/hooks/subscriptions/useReportShareLimit';

/** How many more reports a free account can share this month. A subscriber sees nothing. */
export function ReportShareCount({ className }) {
	const { t } = useTranslation();
	const { remainingCount } = useReportShareLimit();
	if (remainingCount === null) return null;
	return (
		<Text variant="secondary" className={className}>
			{t('subscriptions.status.reportsLeft', {
				remainingCount,
				reportLimit: MAX_FREE_REPORT_SHARES,
			})}
		</Text>
	);
}

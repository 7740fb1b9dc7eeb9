import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PriorityBadge } from '@/components/patients/PriorityBadge';
import { Badge } from '@/components/ui/Badge';

/** The priority, and the review flag where a lower priority would otherwise hide it. */
export function PatientBadges({ priority = 'none', needsReview = false }) {
	const { t } = useTranslation();
	if (priority === 'none' && !needsReview) return null;
	return (
		<View className="items-end gap-1">
			<PriorityBadge priority={priority} />
			{needsReview && priority !== 'high' ? (
				<View accessible aria-label={t('charts.review.needed')}>
					<Badge label={t('patients.review')} icon="alert-circle" tone="destructive" />
				</View>
			) : null}
		</View>
	);
}

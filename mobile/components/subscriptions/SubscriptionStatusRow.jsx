import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportShareCount } from '@/components/subscriptions/ReportShareCount';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useSubscription } from '@/hooks/subscriptions/useSubscription';
import { formatDate } from '@/lib/formatDate';

const BADGE_TONES = { active: 'success', ending: 'neutral', grace: 'warning', expired: 'neutral' };

export function SubscriptionStatusRow() {
	const { t } = useTranslation();
	const { status, hasPremium, subscription } = useSubscription();
	const state = status === 'active' && !subscription.willRenew ? 'ending' : status;

	return (
		<View accessible className="flex-row items-center gap-3 px-3.5 py-3">
			<Avatar
				icon={hasPremium ? 'sparkles' : 'sparkles-outline'}
				tone={hasPremium ? 'tint' : 'neutral'}
			/>
			<View className="flex-1 gap-0.5">
				<View className="flex-row flex-wrap items-center justify-between gap-x-2">
					<Text variant="rowTitle">
						{t(subscription ? 'subscriptions.title' : 'subscriptions.status.free')}
					</Text>
					{subscription ? (
						<Badge tone={BADGE_TONES[state]} label={t(`subscriptions.status.${state}.badge`)} />
					) : null}
				</View>
				{subscription ? (
					<Text variant="secondary">
						{t(`subscriptions.status.${state}.detail`, {
							plan: t(`subscriptions.plans.${subscription.plan}.title`),
							date: formatDate(subscription.expiresAt),
						})}
					</Text>
				) : null}
				<ReportShareCount />
			</View>
		</View>
	);
}

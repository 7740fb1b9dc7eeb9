import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { BillingNotice } from '@/components/subscriptions/BillingNotice';
import { SubscriptionStatusRow } from '@/components/subscriptions/SubscriptionStatusRow';
import { GroupedCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useBilling } from '@/hooks/subscriptions/useBilling';
import { useServices } from '@/hooks/useServices';
import { useSubscription } from '@/hooks/subscriptions/useSubscription';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

export function SubscriptionSection() {
	const { t } = useTranslation();
	const { appStore } = useServices();
	const billing = useBilling();
	const { hasPremium, subscription } = useSubscription();
	const isManagedHere = Boolean(subscription) && subscription.store === appStore.name;
	const restoreAction = useAsyncAction(async () => {
		await billing.restore();
		showSuccessToast(t('subscriptions.activated'));
	});

	return (
		<Section
			title={t('subscriptions.account.title')}
			footnote={hasPremium && !isManagedHere ? t('subscriptions.account.managedElsewhere') : null}
		>
			<BillingNotice error={restoreAction.error} />
			<GroupedCard>
				<SubscriptionStatusRow />
				{hasPremium ? null : (
					<ListRow
						icon="pricetags-outline"
						title={t('subscriptions.account.seePlans')}
						onPress={() => router.navigate('/paywall')}
					/>
				)}
				{isManagedHere ? (
					<ListRow
						role="link"
						icon="card-outline"
						title={t('subscriptions.account.manage')}
						trailing={<Icon name="open-outline" size={16} />}
						hasChevron={false}
						onPress={() => Linking.openURL(appStore.managementUrl).catch(showErrorToast)}
					/>
				) : null}
				<ListRow
					icon="refresh-outline"
					tone="tint"
					title={t('subscriptions.restore')}
					trailing={restoreAction.isRunning ? <Spinner /> : null}
					disabled={restoreAction.isRunning}
					onPress={() => restoreAction.run()}
				/>
			</GroupedCard>
		</Section>
	);
}

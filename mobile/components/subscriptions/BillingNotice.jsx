import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useScrollIntoView } from '@/components/ui/ScrollBody';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useSubscription } from '@/hooks/subscriptions/useSubscription';

const APPEARANCES = {
	already_subscribed: { tone: 'warning' },
	network_error: { tone: 'warning', icon: 'cloud-offline-outline' },
	nothing_to_restore: { tone: 'neutral' },
	purchase_cancelled: { tone: 'neutral' },
	purchase_of_another_user: { tone: 'warning' },
	purchase_pending: { tone: 'tint', icon: 'time-outline' },
	purchase_refused: { tone: 'destructive' },
	purchase_unconfirmed: { tone: 'tint', icon: 'time-outline' },
	store_unavailable: { tone: 'warning' },
	store_unreachable: { tone: 'warning', icon: 'cloud-offline-outline' },
};

/**
 * Explains a billing `error`. A paid purchase that the server has not accepted yet comes before
 * any error, so that the user is never told that nothing was charged.
 */
export function BillingNotice({ error, scrollsIntoView = false }) {
	const { t } = useTranslation();
	const viewRef = useRef(null);
	const scrollIntoView = useScrollIntoView();
	const { hasPremium } = useSubscription();
	const isUnconfirmed = useAccountStore('billing', (state) => state.hasUnconfirmedPurchase);
	const code = isUnconfirmed && !hasPremium ? 'purchase_unconfirmed' : error?.code;
	const isResolved = code === 'purchase_unconfirmed' && hasPremium;
	if ((!code && !error) || isResolved) return null;

	return (
		<View
			ref={viewRef}
			collapsable={false}
			onLayout={() => scrollsIntoView && scrollIntoView(viewRef.current)}
		>
			{APPEARANCES[code] ? (
				<Notice
					role="alert"
					aria-live="assertive"
					title={t(`subscriptions.failures.${code}.title`)}
					message={t(`subscriptions.failures.${code}.message`)}
					{...APPEARANCES[code]}
				/>
			) : (
				<ErrorNotice error={error} />
			)}
		</View>
	);
}

import { isPremiumStatus } from '@curvalis/domain/subscriptions/subscriptionStatus';
import { useSyncExternalStore } from 'react';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useBilling } from '@/hooks/subscriptions/useBilling';

/**
 * Returns the user's own subscription, offline too. `status` is `none`, `active`, `grace` or
 * `expired`, and `subscription` holds the details unless it is `none`.
 */
export function useSubscription() {
	const billing = useBilling();
	const subscription = useAccountStore('sync', (state) => state.subscription);
	const status = useSyncExternalStore(billing.onChange, billing.getStatus);
	return { status, hasPremium: isPremiumStatus(status), subscription };
}

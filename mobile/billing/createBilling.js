import { getSubscriptionStatus } from '@curvalis/domain/subscriptions/subscriptionStatus';

/** Returns the Billing interface of one account. */
export function createBilling({ services, stores }) {
	return {
		getStatus: () =>
			getSubscriptionStatus(stores.sync.getState().subscription, services.clock.now()),
		onChange: (listener) => stores.sync.subscribe(listener),
	};
}

/** Publishes the server's `subscription`, unless it is unchanged: every pull carries it. */
export function applySubscription(stores, subscription) {
	const currentSubscription = stores.sync.getState().subscription;
	if (JSON.stringify(subscription) !== JSON.stringify(currentSubscription)) {
		stores.sync.setState({ subscription });
	}
}

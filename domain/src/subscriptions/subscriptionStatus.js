export function isPremiumStatus(status) {
	return status === 'active' || status === 'grace';
}

/**
 * Returns `none`, `active`, `grace` or `expired` at the time `now`. `subscription` is the server's
 * last response, which may be old, so it counts as expired from its `premiumUntil`.
 */
export function getSubscriptionStatus(subscription, now) {
	if (!subscription) return 'none';
	const { status, premiumUntil } = subscription;
	return isPremiumStatus(status) && now < new Date(premiumUntil) ? status : 'expired';
}

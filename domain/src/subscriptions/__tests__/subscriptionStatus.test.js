import { getSubscriptionStatus } from '../subscriptionStatus.js';

const NOW = new Date('2027-01-08T09:00:00Z');

test('is none without a subscription', () => {
	expect(getSubscriptionStatus(null, NOW)).toBe('none');
});

test.each([
	['active', '2027-01-08T09:00:01Z', 'active'],
	['grace', '2027-01-08T09:00:01Z', 'grace'],
	['active', '2027-01-08T09:00:00Z', 'expired'],
	['grace', '2027-01-07T09:00:00Z', 'expired'],
	['expired', null, 'expired'],
])('status %s with premiumUntil %s is %s', (status, premiumUntil, expected) => {
	expect(getSubscriptionStatus({ status, premiumUntil }, NOW)).toBe(expected);
});

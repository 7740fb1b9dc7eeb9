import { randomInt } from 'node:crypto';
import { add } from 'date-fns';

export const APP_ID = 'com.curvalis.app';

/** How the store responds to the next purchases. */
export const BEHAVIOURS = ['approve', 'cancel', 'pend', 'refuse', 'unreachable'];

/** The states that a paid purchase can be moved to. An unpaid one is `pending`. */
export const STATES = ['active', 'cancelled', 'grace', 'on_hold', 'expired', 'refunded'];

const RENEWING_STATES = ['active', 'grace', 'on_hold'];
const ENTITLED_STATES = ['active', 'cancelled', 'grace'];
const PERIODS = { monthly: { months: 1 }, yearly: { years: 1 } };
const GRACE_PERIOD = { days: 16 };

export const isRenewing = ({ state }) => RENEWING_STATES.includes(state);
export const isEntitled = ({ state }) => ENTITLED_STATES.includes(state);

function getExpiry(purchase) {
	if (!isEntitled(purchase)) return new Date();
	return add(new Date(), purchase.state === 'grace' ? GRACE_PERIOD : PERIODS[purchase.plan]);
}

/**
 * The stand-in store's purchases. `buyerId` is the store account that paid, and `accountId` the
 * user id that the app attached.
 */
export function createLedger() {
	const purchases = [];

	return {
		purchases,
		behaviour: 'approve',

		findPurchase: (purchaseId) => purchases.find((purchase) => purchase.purchaseId === purchaseId),

		addPurchase(fields) {
			const purchase = {
				purchaseId: String(randomInt(10 ** 13, 10 ** 14)),
				appId: APP_ID,
				buyerId: fields.accountId,
				plan: 'monthly',
				state: 'active',
				isFinished: false,
				...fields,
			};
			purchase.expiresAt ??= getExpiry(purchase);
			purchases.push(purchase);
			return purchase;
		},

		changeState(purchase, state) {
			purchase.state = state;
			purchase.expiresAt = getExpiry(purchase);
		},
	};
}

import { GOOGLE_PRODUCT_ID, PLANS } from '@curvalis/domain/subscriptions/plans';

import { BillingError } from '../../billing/BillingError.js';

const MICROS_PER_UNIT = 1_000_000;

/** From `BillingClient.BillingResponseCode`. The native module rejects with one as its `code`. */
const RESPONSE_CODES = {
	FEATURE_NOT_SUPPORTED: -2,
	SERVICE_DISCONNECTED: -1,
	OK: 0,
	USER_CANCELED: 1,
	SERVICE_UNAVAILABLE: 2,
	BILLING_UNAVAILABLE: 3,
	ITEM_UNAVAILABLE: 4,
	ITEM_ALREADY_OWNED: 7,
	NETWORK_ERROR: 12,
};

const QUERY_ERROR_CODES = {
	[RESPONSE_CODES.FEATURE_NOT_SUPPORTED]: 'store_unavailable',
	[RESPONSE_CODES.BILLING_UNAVAILABLE]: 'store_unavailable',
	[RESPONSE_CODES.ITEM_UNAVAILABLE]: 'store_unavailable',
};

// During a purchase, BILLING_UNAVAILABLE also stands for a declined payment.
const PURCHASE_ERROR_CODES = {
	[RESPONSE_CODES.SERVICE_DISCONNECTED]: 'store_unreachable',
	[RESPONSE_CODES.USER_CANCELED]: 'purchase_cancelled',
	[RESPONSE_CODES.SERVICE_UNAVAILABLE]: 'store_unreachable',
	[RESPONSE_CODES.ITEM_UNAVAILABLE]: 'store_unavailable',
	[RESPONSE_CODES.ITEM_ALREADY_OWNED]: 'already_subscribed',
	[RESPONSE_CODES.NETWORK_ERROR]: 'store_unreachable',
};

function throwQueryError(cause) {
	throw new BillingError(QUERY_ERROR_CODES[cause.code] ?? 'store_unreachable', { cause });
}

function throwPurchaseError(cause) {
	throw new BillingError(PURCHASE_ERROR_CODES[cause.code] ?? 'purchase_refused', { cause });
}

function convertPaidPurchases(purchases) {
	return purchases
		.filter(({ isPaid }) => isPaid)
		.map(({ token, isAcknowledged }) => ({
			purchaseId: token,
			isActive: true,
			isFinished: isAcknowledged,
		}));
}

/** Google Play. Both plans are base plans of one product, so that nobody can hold the two at once. */
export function createPlayAdapter(playBilling) {
	async function listBasePlans() {
		const offers = await playBilling.listOffers(GOOGLE_PRODUCT_ID).catch(throwQueryError);
		return offers.filter(({ basePlanId, offerId }) => PLANS.includes(basePlanId) && !offerId);
	}

	async function listPurchases() {
		return convertPaidPurchases(await playBilling.listPurchases().catch(throwQueryError));
	}

	/** Google Play reports the result of its purchase sheet as an event. */
	function runPurchaseSheet(offerToken, accountId) {
		let subscription;
		const result = new Promise((resolve, reject) => {
			subscription = playBilling.addListener('onPurchasesUpdated', resolve);
			playBilling.launchPurchase(offerToken, accountId).catch(reject);
		});
		return result.finally(() => subscription.remove());
	}

	return {
		name: 'google',
		managementUrl: 'https://play.google.com/store/account/subscriptions',
		listPurchases,
		restorePurchases: listPurchases,
		// The server acknowledges the purchase.
		finishPurchase: async () => {},

		async listPrices() {
			return (await listBasePlans()).map(
				({ basePlanId, displayPrice, amountMicros, currency }) => ({
					plan: basePlanId,
					displayPrice,
					amount: amountMicros / MICROS_PER_UNIT,
					currency,
				}),
			);
		},

		async requestPurchase({ plan, accountId }) {
			const basePlan = (await listBasePlans()).find(({ basePlanId }) => basePlanId === plan);
			if (!basePlan) throw new BillingError('store_unavailable');

			const result = await runPurchaseSheet(basePlan.offerToken, accountId).catch(
				throwPurchaseError,
			);
			if (result.code !== RESPONSE_CODES.OK) throwPurchaseError(result);
			const [purchase] = convertPaidPurchases(result.purchases);
			if (!purchase) throw new BillingError('purchase_pending');
			return purchase;
		},

		subscribe(listener) {
			const subscription = playBilling.addListener('onPurchasesUpdated', () => listener());
			return () => subscription.remove();
		},
	};
}

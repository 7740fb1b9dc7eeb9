import { GOOGLE_PRODUCT_ID, PLANS } from '@curvalis/domain/subscriptions/plans';
import { z } from 'zod';
import { createDecodingSchema } from './createDecodingSchema.js';
import { createGoogleTokenSource } from './createGoogleTokenSource.js';
import { fetchStoreBody } from './fetchStoreBody.js';

const STATUSES = {
	SUBSCRIPTION_STATE_ACTIVE: 'active',
	// It will not renew, and runs until its `expiryTime`.
	SUBSCRIPTION_STATE_CANCELED: 'active',
	SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
	SUBSCRIPTION_STATE_EXPIRED: 'expired',
	SUBSCRIPTION_STATE_ON_HOLD: 'expired',
	SUBSCRIPTION_STATE_PAUSED: 'expired',
	SUBSCRIPTION_STATE_PENDING: 'unpaid',
	SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'unpaid',
};

const purchaseIdSchema = z.string().regex(/^[\w-][\w.-]{0,999}$/);
const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

const subscriptionSchema = z.object({
	subscriptionState: z.enum(Object.keys(STATUSES)),
	acknowledgementState: z.string(),
	linkedPurchaseToken: z.string().optional(),
	externalAccountIdentifiers: accountSchema.optional(),
	// Present, until it is acknowledged, on a subscription bought again in the Play Store app.
	outOfAppPurchaseContext: z
		.object({
			expiredExternalAccountIdentifiers: accountSchema.optional(),
			expiredPurchaseToken: z.string().optional(),
		})
		.optional(),
	lineItems: z.array(
		z.object({
			productId: z.string(),
			expiryTime: z.coerce.date().optional(),
			offerDetails: z.object({ basePlanId: z.string() }).optional(),
			autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
		}),
	),
});

const notifiedPurchaseSchema = z.object({ purchaseToken: purchaseIdSchema });

const notificationSchema = z.object({
	message: z.object({
		data: createDecodingSchema(
			(text) => JSON.parse(Buffer.from(text, 'base64').toString()),
			'must be base64-encoded JSON',
		).pipe(
			z.object({
				subscriptionNotification: notifiedPurchaseSchema.optional(),
				voidedPurchaseNotification: notifiedPurchaseSchema.optional(),
			}),
		),
	}),
});

function convertSubscription(subscription) {
	const lineItem = subscription.lineItems.find(
		({ productId, offerDetails }) =>
			productId === GOOGLE_PRODUCT_ID && PLANS.includes(offerDetails?.basePlanId),
	);
	if (!lineItem) return null;

	const { expiredExternalAccountIdentifiers, expiredPurchaseToken } =
		subscription.outOfAppPurchaseContext ?? {};
	const account = subscription.externalAccountIdentifiers ?? expiredExternalAccountIdentifiers;
	return {
		accountId: account?.obfuscatedExternalAccountId,
		replacedPurchaseId: subscription.linkedPurchaseToken ?? expiredPurchaseToken,
		plan: lineItem.offerDetails.basePlanId,
		status: STATUSES[subscription.subscriptionState],
		expiresAt: lineItem.expiryTime,
		willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
		needsAcknowledgement: subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
	};
}

/** The Google Play Developer API. A `purchaseId` is a purchase token. */
export function createGoogleStore({ serviceAccount, packageName, apiUrl }, clock) {
	const getAccessToken = createGoogleTokenSource(serviceAccount, clock);

	async function fetchBody(path, options) {
		const url = new URL(
			`/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
			apiUrl,
		);
		const headers = {
			Authorization: `Bearer ${await getAccessToken()}`,
			'Content-Type': 'application/json',
		};
		return fetchStoreBody(url, { headers, ...options });
	}

	return {
		purchaseIdSchema,

		parseNotification(body) {
			const { data } = notificationSchema.parse(body).message;
			return (data.subscriptionNotification ?? data.voidedPurchaseNotification)?.purchaseToken;
		},

		async fetchPurchase(purchaseId) {
			// 400 is a malformed token or another app's, and 410 one that expired long ago.
			const missingStatuses = [400, 404, 410];
			const body = await fetchBody(`subscriptionsv2/tokens/${purchaseId}`, { missingStatuses });
			return body && convertSubscription(subscriptionSchema.parse(body));
		},

		async acknowledgePurchase(purchaseId) {
			const path = `subscriptions/${GOOGLE_PRODUCT_ID}/tokens/${purchaseId}:acknowledge`;
			await fetchBody(path, { method: 'POST', body: '{}' });
		},
	};
}

import { findApplePlan } from '@curvalis/domain/subscriptions/plans';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { createDecodingSchema } from './createDecodingSchema.js';
import { fetchStoreBody } from './fetchStoreBody.js';

/** 3 is a billing retry with no grace period, and 5 a refund. */
const STATUSES = { 1: 'active', 2: 'expired', 3: 'expired', 4: 'grace', 5: 'expired' };

const purchaseIdSchema = z.string().regex(/^\d{1,30}$/);

// No signature is verified: a response comes from Apple over TLS, and a notification is not trusted.
const signedDataSchema = createDecodingSchema(decodeJwt, 'must be a JWS');

const lastTransactionSchema = z.object({
	originalTransactionId: z.string(),
	status: z.int().refine((status) => status in STATUSES),
	signedTransactionInfo: signedDataSchema.pipe(
		z.object({
			bundleId: z.string(),
			productId: z.string(),
			expiresDate: z.number(),
			appAccountToken: z.string().optional(),
		}),
	),
	signedRenewalInfo: signedDataSchema.pipe(
		z.object({ autoRenewStatus: z.int(), gracePeriodExpiresDate: z.number().optional() }),
	),
});

const statusesSchema = z.object({
	data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

const notifiedTransactionSchema = signedDataSchema.pipe(
	z.object({ originalTransactionId: purchaseIdSchema }),
);

const notificationSchema = z.object({
	signedPayload: signedDataSchema.pipe(
		z.object({
			data: z.object({ signedTransactionInfo: notifiedTransactionSchema.optional() }).optional(),
		}),
	),
});

function convertTransaction({
	status,
	signedTransactionInfo: transaction,
	signedRenewalInfo: renewal,
}) {
	const graceEndMs = STATUSES[status] === 'grace' ? renewal.gracePeriodExpiresDate : undefined;
	return {
		accountId: transaction.appAccountToken,
		plan: findApplePlan(transaction.productId),
		status: STATUSES[status],
		expiresAt: new Date(graceEndMs ?? transaction.expiresDate),
		willRenew: renewal.autoRenewStatus === 1,
		needsAcknowledgement: false,
	};
}

/** The App Store Server API. A `purchaseId` is an original transaction id. */
export function createAppleStore({ issuerId, keyId, privateKey, bundleId, apiUrls }) {
	function signToken() {
		return new SignJWT({ bid: bundleId })
			.setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
			.setIssuer(issuerId)
			.setAudience('appstoreconnect-v1')
			.setIssuedAt()
			.setExpirationTime('5m')
			.sign(privateKey);
	}

	/** Returns all of the buyer's subscriptions, from the first environment that knows the id. */
	async function listLastTransactions(purchaseId) {
		const headers = { Authorization: `Bearer ${await signToken()}` };
		for (const apiUrl of apiUrls) {
			const url = new URL(`/inApps/v1/subscriptions/${purchaseId}`, apiUrl);
			const body = await fetchStoreBody(url, { headers, missingStatuses: [400, 404] });
			if (body) return statusesSchema.parse(body).data.flatMap((group) => group.lastTransactions);
		}
		return [];
	}

	return {
		purchaseIdSchema,

		parseNotification(body) {
			const { data } = notificationSchema.parse(body).signedPayload;
			return data?.signedTransactionInfo?.originalTransactionId;
		},

		async fetchPurchase(purchaseId) {
			const lastTransaction = (await listLastTransactions(purchaseId)).find(
				({ originalTransactionId, signedTransactionInfo: transaction }) =>
					originalTransactionId === purchaseId &&
					transaction.bundleId === bundleId &&
					findApplePlan(transaction.productId),
			);
			return lastTransaction ? convertTransaction(lastTransaction) : null;
		},
	};
}

import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { APPLE_PRODUCT_IDS } from '@curvalis/domain/subscriptions/plans';
import { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { APP_ID, isRenewing } from './createLedger.mjs';

const KEY_ID = 'STANDIN001';
const STATUSES = { active: 1, cancelled: 1, expired: 2, on_hold: 3, grace: 4, refunded: 5 };

/** A stand-in for the App Store Server API over `ledger`. */
export function createAppleApi(ledger) {
	const issuerId = randomUUID();
	const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
	const signData = (data) =>
		new SignJWT(data).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);

	function signTransaction(purchase) {
		return signData({
			originalTransactionId: purchase.purchaseId,
			bundleId: purchase.appId,
			productId: purchase.productId ?? APPLE_PRODUCT_IDS[purchase.plan],
			// In a grace period, the paid period is already over.
			expiresDate: purchase.state === 'grace' ? Date.now() : purchase.expiresAt.getTime(),
			appAccountToken: purchase.accountId,
		});
	}

	async function buildLastTransaction(purchase) {
		return {
			originalTransactionId: purchase.purchaseId,
			status: STATUSES[purchase.state],
			signedTransactionInfo: await signTransaction(purchase),
			signedRenewalInfo: await signData({
				autoRenewStatus: Number(isRenewing(purchase)),
				gracePeriodExpiresDate:
					purchase.state === 'grace' ? purchase.expiresAt.getTime() : undefined,
			}),
		};
	}

	function isAuthorized(request) {
		const token = request.get('Authorization')?.replace('Bearer ', '');
		const options = {
			issuer: issuerId,
			audience: 'appstoreconnect-v1',
			typ: 'JWT',
			maxTokenAge: '1h',
		};
		return jwtVerify(token, publicKey, options).then(
			({ payload, protectedHeader }) => payload.bid === APP_ID && protectedHeader.kid === KEY_ID,
			() => false,
		);
	}

	const router = Router();
	router.get('/inApps/v1/subscriptions/:purchaseId', async (request, response) => {
		if (!(await isAuthorized(request))) return response.sendStatus(401);
		const purchases = ledger.purchases.filter(
			({ store, state }) => store === 'apple' && state !== 'pending',
		);
		const purchase = purchases.find(({ purchaseId }) => purchaseId === request.params.purchaseId);
		if (!purchase) return response.status(404).json({ errorCode: 4040010 });

		const buyerPurchases = purchases.filter(({ buyerId }) => buyerId === purchase.buyerId);
		const lastTransactions = await Promise.all(buyerPurchases.map(buildLastTransaction));
		return response.json({ data: [{ lastTransactions }] });
	});

	return {
		router,

		getEnvironment: (url) => ({
			APP_STORE_API_URLS: url,
			APP_STORE_ISSUER_ID: issuerId,
			APP_STORE_KEY_ID: KEY_ID,
			APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
		}),

		async buildNotification(purchase) {
			const data = { signedTransactionInfo: await signTransaction(purchase) };
			return { signedPayload: await signData({ data }) };
		},
	};
}

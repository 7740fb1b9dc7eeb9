import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { GOOGLE_PRODUCT_ID } from '@curvalis/domain/subscriptions/plans';
import { Router } from 'express';
import { jwtVerify } from 'jose';
import { isRenewing } from './createLedger.mjs';

const EMAIL = 'server@curvalis.test';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PURCHASES_PATH = '/androidpublisher/v3/applications/:appId/purchases';
const SUBSCRIPTION_STATES = {
	pending: 'PENDING',
	active: 'ACTIVE',
	cancelled: 'CANCELED',
	grace: 'IN_GRACE_PERIOD',
	on_hold: 'ON_HOLD',
	expired: 'EXPIRED',
	refunded: 'EXPIRED',
};

function buildSubscription(purchase) {
	const { accountId, expiredPurchaseToken } = purchase;
	return {
		subscriptionState: `SUBSCRIPTION_STATE_${SUBSCRIPTION_STATES[purchase.state]}`,
		acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isFinished ? 'ACKNOWLEDGED' : 'PENDING'}`,
		linkedPurchaseToken: purchase.linkedPurchaseToken,
		externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
		outOfAppPurchaseContext: expiredPurchaseToken && { expiredPurchaseToken },
		lineItems: [
			{
				productId: purchase.productId ?? GOOGLE_PRODUCT_ID,
				expiryTime: purchase.state === 'pending' ? undefined : purchase.expiresAt,
				offerDetails: { basePlanId: purchase.plan },
				// Google's JSON omits false.
				autoRenewingPlan: isRenewing(purchase) ? { autoRenewEnabled: true } : {},
			},
		],
	};
}

/** A stand-in for Google's token endpoint and the Google Play Developer API over `ledger`. */
export function createGoogleApi(ledger) {
	const accessToken = randomUUID();
	const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

	async function isGrantValid(request) {
		if (request.body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer') return false;
		const options = { issuer: EMAIL, audience: `http://${request.host}/token`, maxTokenAge: '1h' };
		return jwtVerify(request.body.assertion, publicKey, options).then(
			({ payload }) => payload.scope === SCOPE,
			() => false,
		);
	}

	function loadPurchase(request, response, next) {
		if (request.get('Authorization') !== `Bearer ${accessToken}`) return response.sendStatus(401);
		const purchase = ledger.findPurchase(request.params.purchaseId);
		if (purchase?.store !== 'google' || purchase.appId !== request.params.appId) {
			return response.sendStatus(400);
		}
		response.locals.purchase = purchase;
		return next();
	}

	const router = Router();
	router.post('/token', async (request, response) => {
		if (!(await isGrantValid(request)))
			return response.status(400).json({ error: 'invalid_grant' });
		return response.json({ access_token: accessToken, expires_in: 3599, token_type: 'Bearer' });
	});
	router.get(
		`${PURCHASES_PATH}/subscriptionsv2/tokens/:purchaseId`,
		loadPurchase,
		(_request, response) => {
			response.json(buildSubscription(response.locals.purchase));
		},
	);
	router.post(
		`${PURCHASES_PATH}/subscriptions/${GOOGLE_PRODUCT_ID}/tokens/:purchaseId\\:acknowledge`,
		loadPurchase,
		(_request, response) => {
			response.locals.purchase.isFinished = true;
			response.status(204).end();
		},
	);

	return {
		router,

		getEnvironment: (url) => ({
			GOOGLE_PLAY_API_URL: url,
			GOOGLE_PLAY_SERVICE_ACCOUNT: JSON.stringify({
				client_email: EMAIL,
				token_uri: `${url}/token`,
				private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
			}),
		}),

		buildNotification({ appId, purchaseId }) {
			const data = { packageName: appId, subscriptionNotification: { purchaseToken: purchaseId } };
			return { message: { data: btoa(JSON.stringify(data)), messageId: randomUUID() } };
		},
	};
}

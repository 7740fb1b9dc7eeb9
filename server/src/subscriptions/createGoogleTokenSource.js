import { addSeconds } from 'date-fns';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { fetchStoreBody } from './fetchStoreBody.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const EXPIRY_MARGIN_SECONDS = 60;

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

async function fetchToken({ email, tokenUrl, privateKey }) {
	const assertion = await new SignJWT({ scope: SCOPE })
		.setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
		.setIssuer(email)
		.setAudience(tokenUrl)
		.setIssuedAt()
		.setExpirationTime('1h')
		.sign(privateKey);
	const body = new URLSearchParams({ grant_type: GRANT_TYPE, assertion });
	return tokenSchema.parse(await fetchStoreBody(new URL(tokenUrl), { method: 'POST', body }));
}

/** Returns `getAccessToken()`, which reuses the service account's token until it nearly expires. */
export function createGoogleTokenSource(serviceAccount, clock) {
	let cachedToken = null;

	return async function getAccessToken() {
		if (!cachedToken || cachedToken.expiresAt <= clock.now()) {
			const token = await fetchToken(serviceAccount);
			const expiresAt = addSeconds(clock.now(), token.expires_in - EXPIRY_MARGIN_SECONDS);
			cachedToken = { value: token.access_token, expiresAt };
		}
		return cachedToken.value;
	};
}

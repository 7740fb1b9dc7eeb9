import {
	generateAuthenticationOptions,
	verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { CHALLENGE_LIFETIME_MS, insertChallenge } from './passkeyChallenges.js';
import { findCredential, recordCredentialUse } from './passkeyQueries.js';
import { createInvalidPasskeyError, verifyCeremony } from './verifyCeremony.js';

/** Returns options that name no user or passkey, so they do not reveal who has an account. */
export async function startAuthentication({ config, pool, clock }) {
	const options = await generateAuthenticationOptions({
		rpID: config.passkeys.rpId,
		timeout: CHALLENGE_LIFETIME_MS,
		userVerification: 'required',
	});
	await insertChallenge(pool, { challenge: options.challenge, userId: null, now: clock.now() });
	return options;
}

/** Verifies the device's response to `startAuthentication`, and returns the id of its user. */
export async function finishAuthentication(dependencies, { challenge, credential }) {
	const { pool, clock } = dependencies;
	const storedCredential = await findCredential(pool, credential.id);
	if (!storedCredential) throw createInvalidPasskeyError('credential.id is not registered');

	const { authenticationInfo } = await verifyCeremony(
		dependencies,
		{ challenge, userId: null },
		(expectations) =>
			verifyAuthenticationResponse({
				...expectations,
				response: credential,
				credential: storedCredential,
			}),
	);
	await recordCredentialUse(pool, {
		credentialId: credential.id,
		counter: authenticationInfo.newCounter,
		now: clock.now(),
	});
	return storedCredential.userId;
}

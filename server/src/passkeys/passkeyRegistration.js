import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { withTransaction } from '../database/withTransaction.js';
import { HttpError } from '../http/HttpError.js';
import { lockUser } from '../users/userQueries.js';
import { CHALLENGE_LIFETIME_MS, insertChallenge } from './passkeyChallenges.js';
import { insertPasskey, listPasskeys } from './passkeyQueries.js';
import { verifyCeremony } from './verifyCeremony.js';

export const MAX_PASSKEYS_PER_USER = 10;

function checkBelowPasskeyLimit(passkeys) {
	if (passkeys.length >= MAX_PASSKEYS_PER_USER) {
		const message = `The user has reached MAX_PASSKEYS_PER_USER ${MAX_PASSKEYS_PER_USER}`;
		throw new HttpError(409, 'passkey_limit_reached', message);
	}
}

/** No certificate is requested, and checking one would fetch the revocation URL that it names. */
function checkNoCertificates({ response }) {
	const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
	if (
		!['none', 'packed'].includes(attestation.get('fmt')) ||
		attestation.get('attStmt').has('x5c')
	) {
		throw new Error('attestationObject must not hold certificates');
	}
}

/** Returns the options from which a device creates a passkey for `user`. */
export async function startRegistration({ config, pool, clock }, user) {
	const passkeys = await listPasskeys(pool, user.id);
	checkBelowPasskeyLimit(passkeys);

	const options = await generateRegistrationOptions({
		rpName: 'Curvalis',
		rpID: config.passkeys.rpId,
		userID: Buffer.from(user.id),
		userName: user.email,
		userDisplayName: user.displayName ?? user.email,
		timeout: CHALLENGE_LIFETIME_MS,
		excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
		// A resident key lets the user sign in without typing an address.
		authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
	});
	await insertChallenge(pool, { challenge: options.challenge, userId: user.id, now: clock.now() });
	return options;
}

/** Verifies the device's response to `startRegistration`, and returns the stored passkey. */
export async function finishRegistration(dependencies, { userId, challenge, credential, name }) {
	const { pool, clock } = dependencies;
	const { registrationInfo } = await verifyCeremony(
		dependencies,
		{ challenge, userId },
		async (expectations) => {
			checkNoCertificates(credential);
			return verifyRegistrationResponse({ ...expectations, response: credential });
		},
	);

	return withTransaction(pool, async (client) => {
		await lockUser(client, userId);
		checkBelowPasskeyLimit(await listPasskeys(client, userId));
		const passkey = await insertPasskey(client, {
			userId,
			name,
			credential: registrationInfo.credential,
			now: clock.now(),
		});
		if (!passkey) throw new HttpError(409, 'passkey_exists', 'credential.id is already registered');
		return passkey;
	});
}

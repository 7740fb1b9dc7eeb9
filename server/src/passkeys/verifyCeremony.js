import { HttpError } from '../http/HttpError.js';
import { consumeChallenge } from './passkeyChallenges.js';

export function createInvalidPasskeyError(message) {
	return new HttpError(401, 'invalid_passkey', message);
}

function getAndroidOrigin(certificateFingerprint) {
	const hash = Buffer.from(certificateFingerprint.replaceAll(':', ''), 'hex');
	return `android:apk-key-hash:${hash.toString('base64url')}`;
}

/** Returns the origins of the iOS app, the Android app and the allowed browsers, in that order. */
function getExpectedOrigins({ passkeys, allowedOrigins }) {
	return [
		`https://${passkeys.rpId}`,
		...passkeys.androidFingerprints.map(getAndroidOrigin),
		...allowedOrigins,
	];
}

/**
 * Consumes `challenge` and returns the result of `verifyResponse(expectations)`, which calls one of
 * SimpleWebAuthn's two verifiers. Throws `invalid_passkey` if either step fails.
 */
export async function verifyCeremony(
	{ config, pool, clock },
	{ challenge, userId },
	verifyResponse,
) {
	if (!(await consumeChallenge(pool, { challenge, userId, now: clock.now() }))) {
		throw createInvalidPasskeyError('challenge is unknown, expired or used');
	}

	const result = await verifyResponse({
		expectedChallenge: challenge,
		expectedOrigin: getExpectedOrigins(config),
		expectedRPID: config.passkeys.rpId,
		requireUserVerification: true,
	}).catch((error) => {
		throw createInvalidPasskeyError(error.message);
	});
	if (!result.verified) throw createInvalidPasskeyError('credential has an invalid signature');
	return result;
}

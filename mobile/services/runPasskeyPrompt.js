// react-native-passkeys names a failure in `code` on iOS and in `message` on Android, which also
// passes on WebAuthn's error names.
const CANCELLATION_PATTERN = /ERR_USER_CANCELLED|UserCancelled|NotAllowedError/;
const FAILURES = [
	// 1006 is ASAuthorizationError.matchedExcludedCredential.
	{ code: 'passkey_exists', pattern: /InvalidStateError|\b1006\b/ },
	{ code: 'passkey_missing', pattern: /NoCredentials/ },
	{ code: 'passkey_needs_biometrics', pattern: /ERR_BIOMETRIC|Biometrics must be enabled/ },
];

/**
 * Resolves the credential from `showPrompt()`, or null if the user closed the prompt. Any other
 * failure rejects with a `code` that is the same on every platform.
 */
export async function runPasskeyPrompt(showPrompt) {
	try {
		return await showPrompt();
	} catch (cause) {
		const description = `${cause.name} ${cause.code} ${cause.message}`;
		if (CANCELLATION_PATTERN.test(description)) return null;

		const failure = FAILURES.find(({ pattern }) => pattern.test(description));
		const error = new Error('The passkey prompt failed', { cause });
		error.code = failure?.code ?? 'passkey_failed';
		throw error;
	}
}

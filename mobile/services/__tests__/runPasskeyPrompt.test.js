import { runPasskeyPrompt } from '../runPasskeyPrompt.js';

// The errors are those in the Swift and Kotlin sources of react-native-passkeys 0.4.
function failPrompt(fields) {
	return runPasskeyPrompt(() => Promise.reject(Object.assign(new Error(), fields)));
}

test.each([
	['iOS', { code: 'ERR_USER_CANCELLED', message: 'The operation couldn’t be completed.' }],
	['Android', { code: 'Passkey Get', message: 'UserCancelled' }],
])('resolves null when the user closes the prompt on %s', async (_platform, fields) => {
	await expect(failPrompt(fields)).resolves.toBeNull();
});

test.each([
	['passkey_exists', { code: 'ERR_UNKNOWN', message: '(AuthorizationError error 1006.)' }],
	['passkey_exists', { code: 'Passkey Create', message: 'DomError: InvalidStateError - Exists' }],
	['passkey_missing', { code: 'Passkey Get', message: 'NoCredentials' }],
	['passkey_needs_biometrics', { code: 'ERR_BIOMETRIC', message: 'Biometrics must be enabled' }],
	['passkey_failed', { code: 'Passkey Create', message: 'NotConfigured' }],
])('rejects with %s for %j', async (expectedCode, fields) => {
	await expect(failPrompt(fields)).rejects.toMatchObject({ code: expectedCode });
});

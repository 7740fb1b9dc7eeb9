import { create, get, isSupported } from 'react-native-passkeys';
import { runPasskeyPrompt } from '@/services/runPasskeyPrompt';

/** Options and credentials are WebAuthn's JSON forms. A cancelled prompt resolves null. */
export const passkeys = {
	isSupported,
	createCredential: (options) => runPasskeyPrompt(() => create(options)),
	getCredential: (options) => runPasskeyPrompt(() => get(options)),
};

import { runPasskeyPrompt } from '@/services/runPasskeyPrompt';

/** Passkeys through the browser's own WebAuthn API. */
export const passkeys = {
	isSupported: () => Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),

	createCredential: (options) =>
		runPasskeyPrompt(async () => {
			const publicKey = window.PublicKeyCredential.parseCreationOptionsFromJSON(options);
			return (await navigator.credentials.create({ publicKey })).toJSON();
		}),

	getCredential: (options) =>
		runPasskeyPrompt(async () => {
			const publicKey = window.PublicKeyCredential.parseRequestOptionsFromJSON(options);
			return (await navigator.credentials.get({ publicKey })).toJSON();
		}),
};

export async function fetchPasskeys(api) {
	const response = await api.get('/passkeys');
	return response.data.passkeys;
}

/** Creates a passkey with the `passkeys` service. Returns it, or null if the user cancelled. */
export async function addPasskey(api, { passkeys, deviceName }) {
	const { options } = (await api.post('/passkeys/challenge')).data;
	const credential = await passkeys.createCredential(options);
	if (!credential) return null;

	const body = { challenge: options.challenge, credential, deviceName };
	const response = await api.post('/passkeys', body);
	return response.data.passkey;
}

export async function removePasskey(api, passkeyId) {
	await api.delete(`/passkeys/${passkeyId}`);
}

/** Returns a new session as `{ token, user }`, or null if the user cancelled. */
export async function authenticateWithPasskey(api, { passkeys, deviceName }) {
	const { options } = (await api.post('/auth/passkey/challenge')).data;
	const credential = await passkeys.getCredential(options);
	if (!credential) return null;

	const body = { challenge: options.challenge, credential, deviceName };
	const response = await api.post('/auth/passkey/verify', body);
	return response.data;
}

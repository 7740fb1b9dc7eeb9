export async function requestCode(api, email) {
	await api.post('/auth/request', { email });
}

/** Returns the new session as `{ token, user }`. */
export async function verifyCode(api, { email, code, deviceName }) {
	const response = await api.post('/auth/verify', { email, code, deviceName });
	return response.data;
}

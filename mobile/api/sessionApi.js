/** Invalidates the token that `api` sends. */
export async function deleteCurrentSession(api) {
	await api.post('/auth/sign-out');
}

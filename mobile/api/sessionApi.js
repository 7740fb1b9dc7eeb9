/** Invalidates the token that `api` sends. */
export async function deleteCurrentSession(api) {
	await api.post('/auth/sign-out');
}

export async function fetchSessions(api) {
	const response = await api.get('/sessions');
	return response.data.sessions;
}

export async function revokeSession(api, sessionId) {
	await api.post(`/sessions/${sessionId}/revoke`);
}

export async function revokeOtherSessions(api) {
	await api.post('/sessions/revoke-others');
}

export async function fetchSentInvitations(api, { spaceId }) {
	const response = await api.get(`/spaces/${spaceId}/invitations`);
	return response.data.invitations;
}

export async function sendInvitation(api, { spaceId, email, role, permissions }) {
	await api.post(`/spaces/${spaceId}/invitations`, { email, role, permissions });
}

export async function resendInvitation(api, { spaceId, id }) {
	await api.post(`/spaces/${spaceId}/invitations/${id}/resend`);
}

export async function revokeInvitation(api, { spaceId, id }) {
	await api.delete(`/spaces/${spaceId}/invitations/${id}`);
}

/** Returns `{ invitations, ownershipOffers }`. */
export async function fetchReceivedInvitations(api) {
	const response = await api.get('/invitations');
	return response.data;
}

export async function acceptInvitation(api, { id }) {
	await api.post(`/invitations/${id}/accept`);
}

export async function declineInvitation(api, { id }) {
	await api.post(`/invitations/${id}/decline`);
}

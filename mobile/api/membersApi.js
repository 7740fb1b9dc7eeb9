export async function fetchMembers(api, { spaceId }) {
	const response = await api.get(`/spaces/${spaceId}/members`);
	return response.data.members;
}

export async function updateMemberAccess(api, { spaceId, userId, role, permissions }) {
	await api.patch(`/spaces/${spaceId}/members/${userId}`, { role, permissions });
}

/** With the user's own `userId`, leaves the space. */
export async function deleteMember(api, { spaceId, userId }) {
	await api.delete(`/spaces/${spaceId}/members/${userId}`);
}

export async function offerOwnership(api, { spaceId, userId }) {
	await api.put(`/spaces/${spaceId}/ownership-offer`, { userId });
}

export async function withdrawOwnershipOffer(api, { spaceId }) {
	await api.delete(`/spaces/${spaceId}/ownership-offer`);
}

export async function acceptOwnership(api, { spaceId }) {
	await api.post(`/spaces/${spaceId}/ownership-offer/accept`);
}

export async function declineOwnership(api, { spaceId }) {
	await api.post(`/spaces/${spaceId}/ownership-offer/decline`);
}

export async function createSpace(api, { name }) {
	const response = await api.post('/spaces', { name });
	return response.data.space;
}

export async function renameSpace(api, { spaceId, name }) {
	await api.patch(`/spaces/${spaceId}`, { name });
}

export async function deleteSpace(api, { spaceId }) {
	await api.delete(`/spaces/${spaceId}`);
}

export async function createSpace(api, { name }) {
	const response = await api.post('/spaces', { name });
	return response.data.space;
}

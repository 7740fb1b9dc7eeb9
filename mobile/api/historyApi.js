export async function fetchHistoryPage(api, { spaceId, entity, recordId, cursor }) {
	const path = `/spaces/${spaceId}/history/${entity}/${recordId}`;
	const { data } = await api.get(path, { params: { cursor } });
	return { items: data.revisions, nextCursor: data.nextCursor };
}

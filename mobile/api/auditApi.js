import { checkResponse } from './checkResponse.js';

export async function postAuditEvents(api, { spaceId, events }) {
	const response = await api.post(`/spaces/${spaceId}/audit-events`, { events });
	checkResponse(response, response.status === 204, 'status is not 204');
}

/** `params` are the fields of `auditFilterSchema` and `cursor`. */
export async function fetchAuditPage(api, { spaceId, ...params }) {
	const { data } = await api.get(`/spaces/${spaceId}/audit-events`, { params });
	return { items: data.events, nextCursor: data.nextCursor };
}

export async function fetchAuditActors(api, { spaceId }) {
	const response = await api.get(`/spaces/${spaceId}/audit-actors`);
	return response.data.actors;
}

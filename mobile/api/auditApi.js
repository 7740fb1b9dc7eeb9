import { ApiError } from './ApiError.js';

export async function postAuditEvents(api, { spaceId, events }) {
	const { status } = await api.post(`/spaces/${spaceId}/audit-events`, { events });
	// A proxy or captive portal may answer 200 with its own page.
	if (status !== 204) {
		throw new ApiError({ code: 'unexpected_response', status, message: 'status is not 204' });
	}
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

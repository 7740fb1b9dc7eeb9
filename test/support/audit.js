import { randomUUID } from 'node:crypto';

export function buildOpening(patient, fields) {
	const occurredAt = new Date().toISOString();
	return {
		id: randomUUID(),
		action: 'patient_opened',
		patientId: patient.id,
		occurredAt,
		...fields,
	};
}

export function sendDeviceEvents(apiUser, space, events) {
	return apiUser.post(`/spaces/${space.id}/audit-events`, { events });
}

/** Returns the first page of the events that match `filter`, newest first. */
export async function readAuditEvents(owner, space, filter = {}) {
	const response = await owner.get(`/spaces/${space.id}/audit-events`).query(filter).expect(200);
	return response.body.events;
}

export function requestHistory(apiUser, entity, record) {
	return apiUser.get(`/spaces/${record.spaceId}/history/${entity}/${record.id}`);
}

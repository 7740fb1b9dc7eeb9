import { getAuditKind } from '@curvalis/domain/audit/auditActions';
import { prepareStatement } from '../database/prepareStatement.js';

/**
 * Appends the `events` of one actor to a space's log, in order, with one statement. An event is
 * `{ action }` and those of the statement's other fields that apply. `occurredAt` is a device's
 * time; it defaults to the database's and cannot be later. A known `deviceEventId` is skipped.
 */
export async function recordAuditEvents(database, { spaceId, actorId }, events) {
	if (events.length === 0) return;
	const rows = events.map((event) => ({ ...event, kind: getAuditKind(event.action) }));
	await database.query(
		prepareStatement(`INSERT INTO audit_events (
			space_id, actor_id, actor_name, occurred_at, kind, action, patient_id, entity, entity_id,
			changed_fields, member_id, member_name, invitation_id, access, device_event_id
		)
		SELECT $1, $2, (SELECT display_name FROM users WHERE id = $2),
			least("occurredAt", statement_timestamp()), kind, action, "patientId", entity, "entityId",
			"changedFields", "memberId", (SELECT display_name FROM users WHERE id = "memberId"),
			"invitationId", access, "deviceEventId"
		FROM json_to_recordset($3) AS event(
			"occurredAt" timestamptz, kind text, action text, "patientId" uuid, entity text,
			"entityId" uuid, "changedFields" text[], "memberId" uuid, "invitationId" uuid, access jsonb,
			"deviceEventId" uuid
		)
		ON CONFLICT (space_id, actor_id, device_event_id) WHERE device_event_id IS NOT NULL DO NOTHING`),
		[spaceId, actorId, JSON.stringify(rows)],
	);
}

/** Appends one event. Call it in the transaction of a change, or before any data is sent. */
export function recordAuditEvent(database, { spaceId, actorId, ...event }) {
	return recordAuditEvents(database, { spaceId, actorId }, [event]);
}

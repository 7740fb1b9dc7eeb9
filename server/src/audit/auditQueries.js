/**
 * Returns up to `limit` events of the space that match `filter`, newest first. `before` is the
 * `{ occurredAt, id }` of the last event already read. PostgreSQL plans the statement with its
 * values, so the condition of an absent filter costs nothing.
 */
export async function listAuditEvents(database, { spaceId, filter, before, limit }) {
	const { patientId, actorId, kind, from, to } = filter;
	const { rows } = await database.query(
		`SELECT id, occurred_at AS "occurredAt", received_at AS "receivedAt", kind, action,
			actor_id AS "actorId", actor_name AS "actorName",
			(SELECT email FROM users WHERE users.id = actor_id) AS "actorEmail",
			patient_id AS "patientId", entity, entity_id AS "entityId",
			changed_fields AS "changedFields", member_id AS "memberId", member_name AS "memberName",
			(SELECT email FROM invitations WHERE invitations.id = invitation_id) AS "invitedEmail",
			access
		FROM audit_events
		WHERE space_id = $1
			AND ($2::uuid IS NULL OR patient_id = $2)
			AND ($3::uuid IS NULL OR actor_id = $3)
			AND ($4::text IS NULL OR kind = $4)
			AND ($5::timestamptz IS NULL OR occurred_at >= $5)
			AND ($6::timestamptz IS NULL OR occurred_at < $6)
			AND ($7::timestamptz IS NULL OR (occurred_at, id) < ($7, $8))
		ORDER BY occurred_at DESC, id DESC LIMIT $9`,
		[
			spaceId,
			patientId,
			actorId,
			kind,
			from,
			to,
			before?.occurredAt.toISOString(),
			before?.id,
			limit,
		],
	);
	return rows;
}

/** Returns `{ userId, displayName, isMember }` for everyone who is or was a member of the space. */
export async function listAuditActors(database, spaceId) {
	const { rows } = await database.query(
		`SELECT * FROM (
			SELECT DISTINCT ON (user_id) user_id AS "userId", display_name AS "displayName",
				is_member AS "isMember"
			FROM (
				SELECT user_id, display_name, true AS is_member, NULL AS named_at
				FROM memberships JOIN users ON users.id = user_id WHERE space_id = $1
				UNION ALL
				SELECT member_id, member_name, false, occurred_at FROM audit_events
				WHERE space_id = $1 AND kind = 'membership' AND member_id IS NOT NULL
			) AS known_name
			ORDER BY user_id, is_member DESC, named_at DESC
		) AS actor
		ORDER BY "isMember" DESC, lower("displayName"), "userId"`,
		[spaceId],
	);
	return rows;
}

export async function isFormerMember(database, { spaceId, userId }) {
	const { rowCount } = await database.query(
		`SELECT FROM audit_events
		WHERE space_id = $1 AND kind = 'membership' AND member_id = $2
			AND action IN ('member_removed', 'member_left')`,
		[spaceId, userId],
	);
	return rowCount > 0;
}

import { subDays } from 'date-fns';

/** How long after its expiry an invitation, and so the address in it, is kept. */
const INVITATION_RETENTION_DAYS = 30;

/** Returns the unanswered invitations that match `condition`, whose parameters start at $2. */
async function selectUnanswered(database, now, condition, values) {
	const { rows } = await database.query(
		`SELECT invitations.id, space_id AS "spaceId", spaces.name AS "spaceName", invitations.email,
			role, permissions, expires_at AS "expiresAt",
			CASE WHEN expires_at <= $1 THEN 'expired' ELSE status END AS status,
			users.display_name AS "inviterName", users.email AS "inviterEmail"
		FROM invitations
			JOIN spaces ON spaces.id = invitations.space_id
			LEFT JOIN users ON users.id = invitations.inviter_id
		WHERE status = 'pending' AND spaces.deleted_at IS NULL AND ${condition}
		ORDER BY invitations.email, lower(spaces.name), invitations.id`,
		[now, ...values],
	);
	return rows;
}

/** Includes expired invitations, which the owner can send again. */
export function listSentInvitations(database, { spaceId, now }) {
	return selectUnanswered(database, now, 'space_id = $2', [spaceId]);
}

export function listReceivedInvitations(database, { email, now }) {
	return selectUnanswered(database, now, 'invitations.email = $2 AND expires_at > $1', [email]);
}

export async function findUnansweredInvitation(database, { invitationId, now }) {
	const [invitation] = await selectUnanswered(database, now, 'invitations.id = $2', [invitationId]);
	return invitation;
}

/** Replaces the address's unanswered invitation to the space, if any. Returns the id. */
export async function upsertInvitation(database, invitation) {
	const { spaceId, email, role, permissions, inviterId, expiresAt } = invitation;
	const { rows } = await database.query(
		`INSERT INTO invitations (space_id, email, role, permissions, inviter_id, expires_at)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (email, space_id) WHERE status = 'pending'
		DO UPDATE SET role = $3, permissions = $4, inviter_id = $5, expires_at = $6
		RETURNING id`,
		[spaceId, email, role, JSON.stringify(permissions), inviterId, expiresAt],
	);
	return rows[0].id;
}

export async function setInvitationStatus(database, invitationId, status) {
	await database.query('UPDATE invitations SET status = $2 WHERE id = $1', [invitationId, status]);
}

export async function deleteOldInvitations({ pool, clock }) {
	const cutoff = subDays(clock.now(), INVITATION_RETENTION_DAYS);
	await pool.query('DELETE FROM invitations WHERE expires_at < $1', [cutoff]);
}

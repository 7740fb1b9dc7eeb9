import { createInvitation } from '@curvalis/server/invitations/sentInvitations';
import { buildCreateChange } from './pushRecords.mjs';
import { getPastInstant, getSeedId } from './seedValues.mjs';
import { TEST_LOGINS } from './testLogins.mjs';
import { withSession } from './withSession.mjs';

const DELETED_PATIENT = {
	entity: 'patient',
	key: 'lindqvist',
	payload: {
		lastName: 'Lindqvist',
		firstName: 'Astrid',
		birthDate: '1976-02-18',
		sex: 'f',
		recordNumber: 'R-0215',
	},
};

/** Invites the `invitee` login, unless they were invited before or have joined. */
export async function seedInvitation(pool, { space, users }) {
	const { email, role, permissions } = TEST_LOGINS.invitee;
	const isMember = space.members.some(({ userId }) => userId === users.invitee.id);
	const { rowCount } = await pool.query('SELECT FROM invitations WHERE email = $1', [email]);
	if (isMember || rowCount > 0) return;

	const invitation = { spaceId: space.id, actorId: users.owner.id, email, role, permissions };
	await createInvitation(pool, { ...invitation, now: new Date() });
}

/** Creates and deletes one patient, once: both change ids are the same on every run. */
export async function seedDeletedPatient(backend, { space, users }) {
	const creation = buildCreateChange(space, { ...DELETED_PATIENT, createdAt: getPastInstant(1) });
	const deletion = {
		...creation,
		id: getSeedId('delete', creation.id),
		op: 'delete',
		payload: {},
		baseValues: creation.payload,
	};
	await withSession(backend, users.owner, (api) =>
		api.post('/sync/push', { changes: [creation, deletion] }),
	);
}

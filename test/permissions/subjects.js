import {
	LEVELS,
	SECTIONS,
	buildUniformPermissions,
} from '@curvalis/domain/permissions/permissions';
import { createSession } from '@curvalis/server/auth/sessionQueries';
import { findOrCreateUser } from '@curvalis/server/users/userQueries';
import { addMember, createApiClient, createUniqueEmail } from '../support/apiUsers.js';

// A subject is `{ name, rights, createUser(server, fixture) }`. `rights` restates the rules
// instead of calling domain, so that a mistake there cannot also change the expected result.

const FULL_ACCESS = { role: 'member', permissions: buildUniformPermissions('edit') };
const NO_RIGHTS = { isMember: false, isOwner: false, canView: () => false, canEdit: () => false };

export function buildRights(role, permissions) {
	const isOwner = role === 'owner';
	const isViewed = (section) => permissions[section] !== 'none';
	const isEdited = (section) => role === 'member' && permissions[section] === 'edit';
	return {
		isMember: true,
		isOwner,
		canView: (...sections) => isOwner || sections.every(isViewed),
		canEdit: (...sections) => isOwner || sections.every(isEdited),
	};
}

/** Skips the sign-in routes, which would add three requests for each user of the matrix. */
export async function createApiUser(server) {
	const user = await findOrCreateUser(server.pool, createUniqueEmail());
	const token = await createSession(server.pool, { userId: user.id, now: new Date() });
	return { token, user, ...createApiClient(server, token) };
}

function buildUniformSet(level) {
	return { name: `all=${level}`, permissions: buildUniformPermissions(level) };
}

/** Returns each section at each level, with the other sections at `baseLevel`. */
function listPermissionSets(baseLevel) {
	const otherLevels = LEVELS.filter((level) => level !== baseLevel);
	const variations = SECTIONS.flatMap((section) =>
		otherLevels.map((level) => ({
			name: `${section}=${level}, others=${baseLevel}`,
			permissions: { ...buildUniformPermissions(baseLevel), [section]: level },
		})),
	);
	return [buildUniformSet(baseLevel), ...variations];
}

/** Writes `permissions` unchanged, even those that the routes would not store for `role`. */
async function createUserWithAccess(server, { owner, space }, { role, permissions }) {
	if (role === 'owner') {
		await server.pool.query('UPDATE memberships SET permissions = $2 WHERE space_id = $1', [
			space.id,
			permissions,
		]);
		return owner;
	}
	const member = await createApiUser(server);
	await addMember(server, space, member, { role, permissions });
	return member;
}

export function buildMemberSubject(role, { name, permissions }) {
	return {
		name: `${role} with ${name}`,
		rights: buildRights(role, permissions),
		createUser: (server, fixture) => createUserWithAccess(server, fixture, { role, permissions }),
	};
}

// With the others at none, a level is shown to be sufficient; at edit, to be necessary.
const PERMISSION_SETS = [
	...listPermissionSets('none'),
	buildUniformSet('view'),
	...listPermissionSets('edit'),
];

export const MEMBER_SUBJECTS = [
	...listPermissionSets('none').map((set) => buildMemberSubject('owner', set)),
	...PERMISSION_SETS.map((set) => buildMemberSubject('member', set)),
	...PERMISSION_SETS.map((set) => buildMemberSubject('readonly', set)),
];

export const OUTSIDER_SUBJECTS = [
	{ name: 'a non-member', createUser: createApiUser },
	{
		name: 'a removed member',
		rights: { wasRemoved: true },
		async createUser(server, fixture) {
			const { owner, space } = fixture;
			const member = await createUserWithAccess(server, fixture, FULL_ACCESS);
			await owner.delete(`/spaces/${space.id}/members/${member.user.id}`).expect(204);
			return member;
		},
	},
	{
		name: 'an invitee who has not accepted',
		async createUser(server, { owner, space }) {
			const invitee = await createApiUser(server);
			const invitation = { email: invitee.user.email, ...FULL_ACCESS };
			await owner.post(`/spaces/${space.id}/invitations`, invitation).expect(201);
			return invitee;
		},
	},
	{
		name: 'the owner of a deleted space',
		async createUser(_server, { owner, space }) {
			await owner.delete(`/spaces/${space.id}`).expect(204);
			return owner;
		},
	},
].map((subject) => ({ ...subject, rights: { ...NO_RIGHTS, ...subject.rights } }));

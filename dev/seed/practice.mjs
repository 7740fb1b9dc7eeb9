import { insertMembership } from '@curvalis/server/members/memberQueries';
import { createSpace } from '@curvalis/server/spaces/createSpace';
import { listSpaces } from '@curvalis/server/spaces/spaceQueries';
import { findOrCreateUser, updateProfile } from '@curvalis/server/users/userQueries';
import { TEST_LOGINS } from './testLogins.mjs';

const PRACTICE_NAME = 'Riverside Practice';

async function seedUsers(pool) {
	const users = {};
	for (const [loginName, login] of Object.entries(TEST_LOGINS)) {
		const user = await findOrCreateUser(pool, login.email);
		users[loginName] = user.displayName ? user : await updateProfile(pool, user.id, login);
	}
	return users;
}

async function createPracticeSpace(pool, users) {
	const space = await createSpace(pool, { name: PRACTICE_NAME, ownerId: users.owner.id });
	for (const loginName of ['member', 'readonly']) {
		const { role, permissions } = TEST_LOGINS[loginName];
		await insertMembership(pool, {
			spaceId: space.id,
			userId: users[loginName].id,
			role,
			permissions,
		});
	}
	return space;
}

/** Creates the test logins and their space unless they exist. Returns `{ space, users }`. */
export async function seedPractice(pool) {
	const users = await seedUsers(pool);
	const spaces = await listSpaces(pool, users.owner.id);
	const ownedSpaces = spaces.filter(({ role }) => role === 'owner');
	const existingSpace = ownedSpaces.find(({ name }) => name === PRACTICE_NAME) ?? ownedSpaces[0];
	return { space: existingSpace ?? (await createPracticeSpace(pool, users)), users };
}

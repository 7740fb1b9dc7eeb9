import { ENTITY_NAMES } from '@curvalis/domain/entities';
import {
	createSession,
	deleteSession,
	findSessionByToken,
	revokeSession,
} from '@curvalis/server/auth/sessionQueries';
import { deleteMembership, insertMembership } from '@curvalis/server/members/memberQueries';
import { findRecords } from '@curvalis/server/records/recordQueries';
import { insertSpace } from '@curvalis/server/spaces/spaceQueries';
import { findOrCreateUser } from '@curvalis/server/users/userQueries';
import axios from 'axios';
import { createUniqueEmail } from '../support/apiUsers.js';

/** Returns a new space on the real server, with the interface of `createMemoryServer` less backups. */
export async function createPostgresSpace({ url, pool }) {
	const createUser = () => findOrCreateUser(pool, createUniqueEmail());
	const spaceId = await insertSpace(pool, { name: 'Clinic A', ownerId: (await createUser()).id });

	return {
		url,
		space: { id: spaceId },
		httpAdapter: axios.getAdapter('http'),
		createUser,
		createSession: (userId) => createSession(pool, { userId, now: new Date() }),

		async endSession(token, errorCode) {
			const match = await findSessionByToken(pool, token);
			if (!match) return;
			const sessionId = match.session.id;
			if (errorCode === 'unauthenticated') await deleteSession(pool, sessionId);
			else await revokeSession(pool, { userId: match.user.id, sessionId, now: new Date() });
		},

		async setMembership(userId, membership) {
			await deleteMembership(pool, { spaceId, userId });
			if (membership) await insertMembership(pool, { spaceId, userId, ...membership });
		},

		async readRecords() {
			const records = {};
			for (const entity of ENTITY_NAMES) {
				records[entity] = await findRecords(pool, spaceId, entity, { space_id: [spaceId] });
			}
			return records;
		},
	};
}

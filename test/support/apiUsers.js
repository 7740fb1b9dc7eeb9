import { randomUUID } from 'node:crypto';
import { buildUniformPermissions } from '@curvalis/domain/permissions/permissions';
import { insertMembership } from '@curvalis/server/members/memberQueries';
import { upsertSubscription } from '@curvalis/server/subscriptions/subscriptionQueries';
import { addDays } from 'date-fns';
import supertest from 'supertest';

export function createUniqueEmail() {
	return `user-${randomUUID()}@example.test`;
}

/** Each method returns a supertest request, which resolves to `{ status, body, headers }`. */
export function createApiClient(server, token) {
	const headers = token ? { Authorization: `Bearer ${token}` } : {};
	const createMethod = (method) => (path, body) =>
		supertest(server.url)[method](path).set(headers).send(body);
	return {
		get: createMethod('get'),
		post: createMethod('post'),
		put: createMethod('put'),
		patch: createMethod('patch'),
		delete: createMethod('delete'),
	};
}

/** Asks the server to e-mail a sign-in code, and returns that code. */
export async function requestSignInCode(server, email) {
	await createApiClient(server).post('/auth/request', { email }).expect(204);
	return server.mailbox.getLatestCode(email);
}

/**
 * Signs in over HTTP and completes the profile, unless `displayName` is null.
 * Passing the same `email` again gives a second session of the same user.
 */
export async function signInUser(server, options = {}) {
	const {
		email = createUniqueEmail(),
		displayName = 'Dr Alex Martin',
		profession = 'physician',
		deviceName,
	} = options;
	const code = await requestSignInCode(server, email);
	const verification = await createApiClient(server)
		.post('/auth/verify', { email, code, deviceName })
		.expect(200);
	const { token, user } = verification.body;
	const client = createApiClient(server, token);
	if (displayName === null) return { token, user, ...client };

	const update = await client.patch('/me', { displayName, profession }).expect(200);
	return { token, user: update.body.user, ...client };
}

export async function createSpace(apiUser, name = 'Clinic A') {
	const response = await apiUser.post('/spaces', { name }).expect(201);
	return response.body.space;
}

/** Inserts a membership directly. A section that `permissions` omits gets `none`. */
export async function addMember(
	server,
	space,
	apiUser,
	{ role = 'member', permissions = {} } = {},
) {
	await insertMembership(server.pool, {
		spaceId: space.id,
		userId: apiUser.user.id,
		role,
		permissions: { ...buildUniformPermissions('none'), ...permissions },
	});
}

/** Changes the access of `member` as `owner`. A section that `permissions` omits gets `none`. */
export async function changeAccess(owner, space, member, { role = 'member', permissions }) {
	const path = `/spaces/${space.id}/members/${member.user.id}`;
	await owner.patch(path, { role, permissions }).expect(200);
}

/** Writes a subscription directly, with no store. Calling it again changes the same one. */
export async function setSubscription(server, apiUser, fields) {
	await upsertSubscription(server.pool, {
		store: 'apple',
		purchaseId: apiUser.user.id,
		userId: apiUser.user.id,
		plan: 'monthly',
		expiresAt: addDays(new Date(), fields.status === 'expired' ? -3 : 30),
		willRenew: false,
		needsAcknowledgement: false,
		checkedAt: new Date(),
		...fields,
	});
}

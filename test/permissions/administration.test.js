import { buildUniformPermissions } from '@curvalis/domain/permissions/permissions';
import { addMember, createSpace, createUniqueEmail } from '../support/apiUsers.js';
import { startTestServer } from '../support/testServer.js';
import { OUTSIDER_SUBJECTS, buildMemberSubject, createApiUser } from './subjects.js';

const permissions = buildUniformPermissions('edit');
const ACCESS = { role: 'member', permissions };

const NON_OWNER_SUBJECTS = [
	buildMemberSubject('member', { name: 'all=edit', permissions }),
	buildMemberSubject('readonly', { name: 'all=edit', permissions }),
	...OUTSIDER_SUBJECTS,
];

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

async function createFixture() {
	const owner = await createApiUser(server);
	const space = await createSpace(owner);
	const colleague = await createApiUser(server);
	await addMember(server, space, colleague);
	const values = { email: createUniqueEmail(), ...ACCESS };
	const response = await owner.post(`/spaces/${space.id}/invitations`, values).expect(201);
	return { owner, space, userId: colleague.user.id, invitationId: response.body.invitation.id };
}

/** Returns `[method, path, body]` for each owner-only change, in an order in which all succeed. */
function listOwnerRequests({ userId, invitationId }) {
	return [
		['patch', '', { name: 'Renamed' }],
		['post', '/invitations', { email: createUniqueEmail(), ...ACCESS }],
		['post', `/invitations/${invitationId}/resend`],
		['delete', `/invitations/${invitationId}`],
		['put', '/ownership-offer', { userId }],
		['delete', '/ownership-offer'],
		['patch', `/members/${userId}`, ACCESS],
		['delete', `/members/${userId}`],
		['delete', ''],
	];
}

async function sendOwnerRequests(apiUser, fixture) {
	const outcomes = [];
	for (const [method, path, body] of listOwnerRequests(fixture)) {
		const { status } = await apiUser[method](`/spaces/${fixture.space.id}${path}`, body);
		outcomes.push({ method, path, status });
	}
	return outcomes;
}

test('every change to the space succeeds for its owner', async () => {
	const fixture = await createFixture();

	const outcomes = await sendOwnerRequests(fixture.owner, fixture);

	expect(outcomes.filter(({ status }) => status >= 300)).toEqual([]);
});

test.each(NON_OWNER_SUBJECTS)('every change to the space gets 403 for $name', async (subject) => {
	const fixture = await createFixture();
	const apiUser = await subject.createUser(server, fixture);

	const outcomes = await sendOwnerRequests(apiUser, fixture);

	expect(outcomes.filter(({ status }) => status !== 403)).toEqual([]);
});

test("a member or an invitation of another space is not found in the owner's space", async () => {
	const { userId, invitationId } = await createFixture();
	const { owner, space } = await createFixture();

	const responses = await Promise.all([
		owner.post(`/spaces/${space.id}/invitations/${invitationId}/resend`),
		owner.delete(`/spaces/${space.id}/invitations/${invitationId}`),
		owner.put(`/spaces/${space.id}/ownership-offer`, { userId }),
		owner.patch(`/spaces/${space.id}/members/${userId}`, ACCESS),
		owner.delete(`/spaces/${space.id}/members/${userId}`),
	]);

	expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

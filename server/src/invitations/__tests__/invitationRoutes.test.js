import { createUniqueEmail, signInUser } from '../../../../test/support/apiUsers.js';
import { createManualClock } from '../../../../test/support/manualClock.js';
import { createPractice } from '../../../../test/support/practice.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { deleteOldInvitations } from '../invitationQueries.js';

const clock = createManualClock();
const LIFETIME = { hours: 14 * 24 };

let server;
let owner;
let space;
let email;
let path;

beforeAll(async () => {
	server = await startTestServer({ clock });
});
beforeEach(async () => {
	({ owner, space } = await createPractice(server));
	email = createUniqueEmail();
	path = `/spaces/${space.id}/invitations`;
});
afterAll(() => server.stop());

function postInvitation(overrides) {
	return owner.post(path, { email, role: 'member', permissions: { notes: 'view' }, ...overrides });
}

/** Invites `email`, and only then creates its account. */
async function inviteColleague(overrides) {
	const { invitation } = (await postInvitation(overrides).expect(201)).body;
	return { invitation, colleague: await signInUser(server, { email }) };
}

const listSent = async () => (await owner.get(path)).body.invitations;
const listReceived = async (apiUser) => (await apiUser.get('/invitations')).body.invitations;
const listSpaces = async (apiUser) => (await apiUser.get('/spaces')).body.spaces;

describe('inviting', () => {
	test('reaches an address that has no account yet, whatever its letter case', async () => {
		const { colleague } = await inviteColleague({ email: ` ${email.toUpperCase()} ` });

		expect(await listReceived(colleague)).toMatchObject([
			{ spaceName: space.name, inviterEmail: owner.user.email, status: 'pending' },
		]);
	});

	test.each([
		{ email: 'not-an-address' },
		{ role: 'owner' },
		{ permissions: { notes: 'admin' } },
		{ permissions: { billing: 'view' } },
		{ permissions: undefined },
	])('with %j gets 400', async (overrides) => {
		const response = await postInvitation(overrides);

		expect(response.body.error.code).toBe('validation_failed');
	});

	test('a member gets 409', async () => {
		const response = await postInvitation({ email: owner.user.email });

		expect([response.status, response.body.error.code]).toEqual([409, 'already_member']);
	});

	test('the same address again replaces its invitation', async () => {
		await postInvitation();

		await postInvitation({ role: 'readonly' });

		expect(await listSent()).toMatchObject([{ email, role: 'readonly' }]);
	});

	test('as read-only stores edit as view', async () => {
		const response = await postInvitation({ role: 'readonly', permissions: { notes: 'edit' } });

		expect(response.body.invitation.permissions.notes).toBe('view');
	});
});

describe('accepting', () => {
	test('grants the invited sections and hides the omitted ones', async () => {
		const { invitation, colleague } = await inviteColleague();

		await colleague.post(`/invitations/${invitation.id}/accept`).expect(200);

		expect(await listSpaces(colleague)).toMatchObject([
			{ id: space.id, role: 'member', permissions: { notes: 'view', treatments: 'none' } },
		]);
	});

	test('from another address gets 404', async () => {
		const { invitation } = await inviteColleague();
		const otherUser = await signInUser(server);

		await otherUser.post(`/invitations/${invitation.id}/accept`).expect(404);
	});

	test('twice at once succeeds once', async () => {
		const { invitation, colleague } = await inviteColleague();
		const acceptInvitation = () => colleague.post(`/invitations/${invitation.id}/accept`);

		const responses = await Promise.all([acceptInvitation(), acceptInvitation()]);

		expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
	});

	test('again after being removed gets 404', async () => {
		const { invitation, colleague } = await inviteColleague();
		await colleague.post(`/invitations/${invitation.id}/accept`);
		await owner.delete(`/spaces/${space.id}/members/${colleague.user.id}`);

		await colleague.post(`/invitations/${invitation.id}/accept`).expect(404);
	});

	test('works in the last minute of the 14 days', async () => {
		const { invitation, colleague } = await inviteColleague();
		clock.advance({ ...LIFETIME, minutes: -1 });

		await colleague.post(`/invitations/${invitation.id}/accept`).expect(200);
	});
});

describe.each([
	['expired', () => clock.advance(LIFETIME)],
	['revoked', ({ invitation }) => owner.delete(`${path}/${invitation.id}`)],
	[
		'declined',
		({ invitation, colleague }) => colleague.post(`/invitations/${invitation.id}/decline`),
	],
	['to a deleted space', () => owner.delete(`/spaces/${space.id}`)],
])('an invitation that is %s', (_state, endInvitation) => {
	test('is not listed for its address', async () => {
		const { invitation, colleague } = await inviteColleague();

		await endInvitation({ invitation, colleague });

		expect(await listReceived(colleague)).toEqual([]);
	});

	test('cannot be accepted', async () => {
		const { invitation, colleague } = await inviteColleague();
		await endInvitation({ invitation, colleague });

		await colleague.post(`/invitations/${invitation.id}/accept`).expect(404);
	});
});

test('declining from another address gets 404', async () => {
	const { invitation } = await inviteColleague();

	await owner.post(`/invitations/${invitation.id}/decline`).expect(404);
});

test('the owner sees an unanswered invitation as expired after 14 days', async () => {
	await postInvitation();

	clock.advance(LIFETIME);

	expect(await listSent()).toMatchObject([{ email, status: 'expired' }]);
});

test('resending makes an expired invitation valid again', async () => {
	const { invitation, colleague } = await inviteColleague();
	clock.advance(LIFETIME);

	await owner.post(`${path}/${invitation.id}/resend`).expect(200);

	await colleague.post(`/invitations/${invitation.id}/accept`).expect(200);
});

test.each([
	[43, 1],
	[45, 0],
])('after %i days the cleanup job leaves %i invitation', async (dayCount, expectedCount) => {
	await postInvitation();
	clock.advance({ days: dayCount });

	await deleteOldInvitations(server.dependencies);

	const { rowCount } = await server.pool.query('SELECT FROM invitations WHERE email = $1', [email]);
	expect(rowCount).toBe(expectedCount);
});

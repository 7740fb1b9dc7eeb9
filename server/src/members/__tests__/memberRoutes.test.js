import pg from 'pg';
import { changeAccess, signInUser } from '../../../../test/support/apiUsers.js';
import { pullAll, pushRecord } from '../../../../test/support/changes.js';
import { buildNote } from '../../../../test/support/factories.js';
import { createMember, createPractice } from '../../../../test/support/practice.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { waitForBlockedQuery, waitUntil } from '../../../../test/support/waitUntil.js';
import { withTransaction } from '../../database/withTransaction.js';
import { lockSpaceCounter } from '../../records/spaceWrites.js';
import { CHANGE_CHANNEL } from '../../sync/notifications.js';

let server;
let owner;
let space;
let patient;
let member;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
	member = await createMember(server, space, { notes: 'edit' });
});
afterAll(() => server.stop());

const getMemberPath = (apiUser) => `/spaces/${space.id}/members/${apiUser.user.id}`;
const pullSpace = async (apiUser) => (await pullAll(apiUser)).spaces[0];

test('the owner lists each member with their address and access', async () => {
	const response = await owner.get(`/spaces/${space.id}/members`);

	expect(response.body.members).toMatchObject([
		{ email: owner.user.email, role: 'owner' },
		{ email: member.user.email, role: 'member', permissions: { notes: 'edit' } },
	]);
});

test('a path parameter that is not a UUID gets 400', async () => {
	await owner.delete(`/spaces/${space.id}/members/me`).expect(400);
});

test('a rename reaches the members', async () => {
	await owner.patch(`/spaces/${space.id}`, { name: ' Ward 7 ' }).expect(200);

	expect(await pullSpace(member)).toMatchObject({ name: 'Ward 7' });
});

describe('changing access', () => {
	test("replaces the member's sync epoch", async () => {
		const { syncEpoch } = await pullSpace(member);

		await changeAccess(owner, space, member, { permissions: { notes: 'view' } });

		expect((await pullSpace(member)).syncEpoch).not.toBe(syncEpoch);
	});

	test('to the same access keeps the sync epoch', async () => {
		const { syncEpoch } = await pullSpace(member);

		await changeAccess(owner, space, member, { permissions: { notes: 'edit' } });

		expect((await pullSpace(member)).syncEpoch).toBe(syncEpoch);
	});

	test('to the owner role gets 400', async () => {
		await owner.patch(getMemberPath(member), { role: 'owner', permissions: {} }).expect(400);
	});

	test('of the owner gets 403', async () => {
		await owner.patch(getMemberPath(owner), { role: 'member', permissions: {} }).expect(403);
	});

	test('of oneself as a member gets 403', async () => {
		const access = { role: 'member', permissions: { identity: 'edit' } };

		await member.patch(getMemberPath(member), access).expect(403);
	});

	test('gets 403 when the space is deleted while it waits for the lock', async () => {
		let pendingResponse;

		await withTransaction(server.pool, async (client) => {
			await lockSpaceCounter(client, space.id);
			const request = owner.patch(getMemberPath(member), { role: 'member', permissions: {} });
			pendingResponse = Promise.resolve(request);
			await waitForBlockedQuery(server.pool);
			await client.query('UPDATE spaces SET deleted_at = now() WHERE id = $1', [space.id]);
		});

		expect((await pendingResponse).status).toBe(403);
	});
});

describe('leaving', () => {
	test("removes the space from the member's list", async () => {
		await member.delete(getMemberPath(member)).expect(204);

		expect(await pullSpace(member)).toBeUndefined();
	});

	test('keeps what the member wrote', async () => {
		const note = await pushRecord(member, space, 'note', buildNote({ patientId: patient.id }));

		await member.delete(getMemberPath(member));

		expect((await pullAll(owner)).records.note).toEqual([note]);
	});

	test('as the owner gets 403', async () => {
		await owner.delete(getMemberPath(owner)).expect(403);
	});
});

describe('waiting pulls', () => {
	let listener;
	let topics;

	beforeEach(async () => {
		topics = [];
		listener = new pg.Client({ connectionString: server.databaseUrl });
		listener.on('notification', ({ payload }) => topics.push(payload));
		await listener.connect();
		await listener.query(`LISTEN ${CHANGE_CHANNEL}`);
	});
	afterEach(() => listener.end());

	test.each([
		['an access change', () => changeAccess(owner, space, member, { permissions: {} })],
		['a removal', () => owner.delete(getMemberPath(member))],
		['a member leaving', () => member.delete(getMemberPath(member))],
		['its deletion', () => owner.delete(`/spaces/${space.id}`)],
	])('of the space are notified of %s', async (_name, sendRequest) => {
		await sendRequest();

		await waitUntil(() => topics.includes(space.id));
	});

	test('of a new member are notified when they accept', async () => {
		const invitee = await signInUser(server);
		const values = { email: invitee.user.email, role: 'member', permissions: {} };
		const { invitation } = (await owner.post(`/spaces/${space.id}/invitations`, values)).body;

		await invitee.post(`/invitations/${invitation.id}/accept`);

		await waitUntil(() => topics.includes(invitee.user.id));
	});
});

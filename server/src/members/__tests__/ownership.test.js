import { buildUniformPermissions } from '@curvalis/domain/permissions/permissions';
import { addMember, createSpace, setSubscription } from '../../../../test/support/apiUsers.js';
import { createMember, createPractice } from '../../../../test/support/practice.js';
import { startTestServer } from '../../../../test/support/testServer.js';

let server;
let owner;
let space;
let member;
let path;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space } = await createPractice(server));
	member = await createMember(server, space, { notes: 'view' }, 'readonly');
	path = `/spaces/${space.id}/ownership-offer`;
	await owner.put(path, { userId: member.user.id }).expect(204);
});
afterAll(() => server.stop());

async function fetchSpace(apiUser) {
	const { spaces } = (await apiUser.get('/spaces')).body;
	return spaces.find(({ id }) => id === space.id);
}

test("an offer is listed with the member's invitations", async () => {
	const response = await member.get('/invitations');

	expect(response.body.ownershipOffers).toMatchObject([
		{ spaceId: space.id, ownerEmail: owner.user.email },
	]);
});

test('an offer changes no role until it is accepted', async () => {
	const { members } = await fetchSpace(owner);

	expect(members.map(({ role }) => role)).toEqual(['owner', 'readonly']);
});

test('accepting makes the member the owner, and the owner a member who edits everything', async () => {
	await member.post(`${path}/accept`).expect(204);

	const permissions = buildUniformPermissions('edit');
	expect(await fetchSpace(member)).toMatchObject({ role: 'owner', permissions });
	expect(await fetchSpace(owner)).toMatchObject({ role: 'member', permissions });
});

test.each([
	['is withdrawn', () => owner.delete(path)],
	['is declined', () => member.post(`${path}/decline`)],
	['has been accepted', () => member.post(`${path}/accept`)],
	[
		'goes to another member',
		async () => owner.put(path, { userId: (await createMember(server, space, {})).user.id }),
	],
	[
		'was made before a removal',
		async () => {
			await owner.delete(`/spaces/${space.id}/members/${member.user.id}`);
			await addMember(server, space, member);
		},
	],
])('accepting an offer that %s gets 404', async (_name, endOffer) => {
	await endOffer();

	await member.post(`${path}/accept`).expect(404);
});

test.each(['accept', 'decline'])('another member cannot %s the offer', async (answer) => {
	const otherMember = await createMember(server, space, buildUniformPermissions('edit'));

	await otherMember.post(`${path}/${answer}`).expect(404);
});

describe('the free limit of one owned space', () => {
	test('refuses a member who already owns one with 402', async () => {
		await createSpace(member);

		await member.post(`${path}/accept`).expect(402);

		expect(await fetchSpace(owner)).toMatchObject({ role: 'owner' });
	});

	test('does not apply to a subscriber', async () => {
		await createSpace(member);
		await setSubscription(server, member, { status: 'active' });

		await member.post(`${path}/accept`).expect(204);
	});

	test('holds when a member accepts and creates a space at the same time', async () => {
		const responses = await Promise.all([
			member.post(`${path}/accept`),
			member.post('/spaces', { name: 'Second' }),
		]);

		expect(responses.filter(({ status }) => status === 402)).toHaveLength(1);
	});

	test.each([
		['transferred', () => member.post(`${path}/accept`)],
		['deleted', () => owner.delete(`/spaces/${space.id}`)],
	])('does not count a %s space', async (_name, releaseSpace) => {
		await releaseSpace();

		await owner.post('/spaces', { name: 'Second' }).expect(201);
	});
});

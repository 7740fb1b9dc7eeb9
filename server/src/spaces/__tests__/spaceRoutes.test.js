import { SECTIONS } from '@curvalis/domain/permissions/permissions';
import {
	addMember,
	createSpace,
	setSubscription,
	signInUser,
} from '../../../../test/support/apiUsers.js';
import { startTestServer } from '../../../../test/support/testServer.js';

let server;
let owner;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	owner = await signInUser(server, { displayName: 'Dr Claire Roux' });
});
afterAll(() => server.stop());

async function getSpaces(apiUser) {
	const response = await apiUser.get('/spaces');
	return response.body.spaces;
}

async function createMember(space, membership) {
	const member = await signInUser(server, { displayName: 'Sam Lee' });
	await addMember(server, space, member, membership);
	return member;
}

describe('POST /spaces', () => {
	test('makes the creator the owner, with edit on every section', async () => {
		const space = await createSpace(owner, 'Clinic A');

		expect(space).toMatchObject({ name: 'Clinic A', role: 'owner', memberCount: 1 });
		expect(Object.values(space.permissions)).toEqual(SECTIONS.map(() => 'edit'));
	});

	test.each([
		[0, 400],
		[1, 201],
		[60, 201],
		[61, 400],
	])('answers a name of %i characters with %i', async (length, expectedStatus) => {
		const response = await owner.post('/spaces', { name: 'a'.repeat(length) });

		expect(response.status).toBe(expectedStatus);
	});

	test('requires a subscription for a second owned space', async () => {
		await createSpace(owner);

		const response = await owner.post('/spaces', { name: 'Clinic B' });

		expect(response).toMatchObject({
			status: 402,
			body: { error: { code: 'subscription_required' } },
		});
	});

	test('creates only one free space among concurrent requests', async () => {
		await Promise.all(['A', 'B', 'C', 'D'].map((name) => owner.post('/spaces', { name })));

		expect(await getSpaces(owner)).toHaveLength(1);
	});

	test.each([
		[{ status: 'active' }, 201],
		[{ status: 'grace' }, 201],
		[{ status: 'expired' }, 402],
		[{ status: 'active', expiresAt: '2020-01-01T00:00:00Z' }, 402],
	])(
		'answers a second space under the subscription %j with %i',
		async (subscription, expectedStatus) => {
			await createSpace(owner);
			await setSubscription(server, owner, subscription);

			const response = await owner.post('/spaces', { name: 'Clinic B' });

			expect(response.status).toBe(expectedStatus);
		},
	);

	test("does not count a colleague's space against the free limit", async () => {
		const member = await createMember(await createSpace(owner));

		const response = await member.post('/spaces', { name: 'Clinic B' });

		expect(response.status).toBe(201);
	});
});

describe('GET /spaces', () => {
	test('omits the spaces of other users', async () => {
		await createSpace(owner);

		expect(await getSpaces(await signInUser(server))).toEqual([]);
	});

	test('omits a deleted space', async () => {
		const space = await createSpace(owner);

		await server.pool.query('UPDATE spaces SET deleted_at = now() WHERE id = $1', [space.id]);

		expect(await getSpaces(owner)).toEqual([]);
	});

	test('gives a member their own role and permissions', async () => {
		const membership = { role: 'readonly', permissions: { notes: 'view', identity: 'none' } };
		const member = await createMember(await createSpace(owner), membership);

		expect(await getSpaces(member)).toMatchObject([membership]);
	});

	test('lists the members in the order that they joined', async () => {
		await createMember(await createSpace(owner));

		const [space] = await getSpaces(owner);

		expect(space).toMatchObject({
			memberCount: 2,
			members: [
				{ displayName: 'Dr Claire Roux', role: 'owner' },
				{ displayName: 'Sam Lee', role: 'member' },
			],
		});
	});

	test('keeps only the space owned longest writable after the subscription expires', async () => {
		await setSubscription(server, owner, { status: 'active' });
		await createSpace(owner, 'Older');
		await createSpace(owner, 'Newer');

		await setSubscription(server, owner, { status: 'expired' });

		expect(await getSpaces(owner)).toMatchObject([
			{ name: 'Newer', isWritable: false },
			{ name: 'Older', isWritable: true },
		]);
	});

	test.each([
		['active', true],
		['expired', false],
	])(
		"under the owner's %s subscription, a member's canUseCustomTemplates is %s",
		async (status, expected) => {
			const member = await createMember(await createSpace(owner));

			await setSubscription(server, owner, { status });

			expect(await getSpaces(member)).toMatchObject([{ canUseCustomTemplates: expected }]);
		},
	);
});

import { createSpace, requestSignInCode, signInUser } from '../../../../test/support/apiUsers.js';
import { pullAll, pushRecord } from '../../../../test/support/changes.js';
import { buildNote } from '../../../../test/support/factories.js';
import { createMember, createPractice } from '../../../../test/support/practice.js';
import { startTestServer } from '../../../../test/support/testServer.js';

let server;

beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

function deleteAccount(apiUser) {
	return apiUser.delete('/me', { email: apiUser.user.email });
}

async function listTablesContaining(text) {
	const tables = await server.pool.query(
		"SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
	);
	const tableNames = [];
	for (const { tablename } of tables.rows) {
		const query = `SELECT FROM ${tablename} AS entry WHERE strpos(entry::text, $1) > 0`;
		if ((await server.pool.query(query, [text])).rowCount > 0) tableNames.push(tablename);
	}
	return tableNames;
}

test('rejects a confirmation that is not the address of the account', async () => {
	const apiUser = await signInUser(server);

	const response = await apiUser.delete('/me', { email: 'other@example.test' });

	expect(response).toMatchObject({ status: 400, body: { error: { code: 'validation_failed' } } });
});

test('refuses while the user owns a space', async () => {
	const { owner } = await createPractice(server);

	const response = await deleteAccount(owner);

	expect(response).toMatchObject({ status: 409, body: { error: { code: 'owns_spaces' } } });
});

test('accepts once the owned space is deleted', async () => {
	const { owner, space } = await createPractice(server);
	await owner.delete(`/spaces/${space.id}`).expect(204);

	expect((await deleteAccount(owner)).status).toBe(204);
});

test('keeps the records that the user wrote', async () => {
	const { owner, space, patient } = await createPractice(server);
	const member = await createMember(server, space, { notes: 'edit' });
	const note = await pushRecord(member, space, 'note', buildNote({ patientId: patient.id }));

	await deleteAccount(member).expect(204);

	expect((await pullAll(owner)).records.note).toEqual([note]);
});

test('removes the user from the spaces of others', async () => {
	const { owner, space } = await createPractice(server);
	const member = await createMember(server, space, {});

	await deleteAccount(member);

	expect((await pullAll(owner)).spaces).toMatchObject([{ memberCount: 1 }]);
});

test('responds with account_deleted to the other devices of the user', async () => {
	const phone = await signInUser(server);
	const tablet = await signInUser(server, { email: phone.user.email });

	await deleteAccount(phone);

	expect((await tablet.get('/sync')).body.error.code).toBe('account_deleted');
});

test('leaves the address only in rate-limit counts, which expire', async () => {
	const [owner, invitee] = await Promise.all([signInUser(server), signInUser(server)]);
	const { id: spaceId, permissions } = await createSpace(owner);
	const { email } = invitee.user;
	await owner
		.post(`/spaces/${spaceId}/invitations`, { email, role: 'member', permissions })
		.expect(201);
	await requestSignInCode(server, email);

	await deleteAccount(invitee);

	expect(await listTablesContaining(email)).toEqual(['rate_limits']);
});

test('gives the address a new, empty account at its next sign-in', async () => {
	const apiUser = await signInUser(server);
	await deleteAccount(apiUser);

	const { user } = await signInUser(server, { email: apiUser.user.email, displayName: null });

	expect(user.id).not.toBe(apiUser.user.id);
});

test('no foreign key blocks the deletion of a user', async () => {
	const { rows } = await server.pool.query(
		`SELECT constraint_name FROM information_schema.referential_constraints
		WHERE unique_constraint_name = 'users_pkey' AND delete_rule NOT IN ('CASCADE', 'SET NULL')`,
	);

	expect(rows).toEqual([]);
});

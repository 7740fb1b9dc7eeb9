import { setTimeout } from 'node:timers/promises';
import { addMember } from '../../../../test/support/apiUsers.js';
import {
	buildNoteCreate,
	pullAll,
	pullPage,
	pushChanges,
	pushRecord,
} from '../../../../test/support/changes.js';
import { buildPatient } from '../../../../test/support/factories.js';
import { createMember, createPractice } from '../../../../test/support/practice.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { notifyUserChanged } from '../notifications.js';

// Long enough for a pull to reach its wait. If it has not, it reads the change directly.
const WAIT_START_DELAY_MS = 200;

let server;
let owner;
let space;
let patient;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
});
afterAll(() => server.stop());

/** Starts a pull that has nothing to return yet. A timeout would end it with an empty page. */
async function startWaitingPull(apiUser) {
	const { cursor } = await pullAll(apiUser);
	const request = apiUser.get('/sync').query({ since: cursor, timeoutSeconds: 10 });
	const pendingResponse = Promise.resolve(request);
	await setTimeout(WAIT_START_DELAY_MS);
	return { pendingResponse };
}

test('a pull with nothing new returns its cursor after timeoutSeconds', async () => {
	const { cursor } = await pullAll(owner);

	const page = await pullPage(owner, { since: cursor, timeoutSeconds: 0.1 });

	expect(page).toEqual({
		spaces: [expect.anything()],
		subscription: null,
		records: {},
		cursor,
		hasMore: false,
	});
});

test('a waiting pull returns the next commit', async () => {
	const { pendingResponse } = await startWaitingPull(owner);

	const [{ record }] = await pushChanges(owner, [buildNoteCreate(patient)]);

	expect((await pendingResponse).body.records).toEqual({ note: [record] });
});

test('a waiting pull keeps waiting after a commit in a hidden section', async () => {
	const member = await createMember(server, space, { identity: 'view' });
	const { pendingResponse } = await startWaitingPull(member);

	await pushChanges(owner, [buildNoteCreate(patient)]);
	await setTimeout(WAIT_START_DELAY_MS);
	const newPatient = await pushRecord(owner, space, 'patient', buildPatient());

	expect((await pendingResponse).body.records).toEqual({ patient: [newPatient] });
});

test('a waiting pull returns a new membership after notifyUserChanged', async () => {
	const other = await createPractice(server);
	const { pendingResponse } = await startWaitingPull(owner);

	await addMember(server, other.space, owner);
	await notifyUserChanged(server.pool, owner.user.id);

	expect((await pendingResponse).body.spaces).toHaveLength(2);
});

test('a waiting pull gets 401 and no records when its session has ended', async () => {
	const member = await createMember(server, space, { notes: 'view' });
	const { pendingResponse } = await startWaitingPull(member);

	await member.post('/auth/sign-out');
	await pushChanges(owner, [buildNoteCreate(patient)]);

	expect((await pendingResponse).status).toBe(401);
});

test('a waiting pull returns a commit made while the LISTEN connection was down', async () => {
	const { pendingResponse } = await startWaitingPull(owner);
	await waitUntil(async () => {
		const { rowCount } = await server.pool.query(
			`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND query LIKE 'LISTEN %'`,
		);
		return rowCount > 0;
	});

	const [{ record }] = await pushChanges(owner, [buildNoteCreate(patient)]);

	expect((await pendingResponse).body.records).toEqual({ note: [record] });
});

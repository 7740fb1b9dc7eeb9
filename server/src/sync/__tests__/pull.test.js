import { addMember } from '../../../../test/support/apiUsers.js';
import {
	buildDelete,
	buildNoteCreate,
	buildRestore,
	buildUpdate,
	pullAll,
	pullPage,
	pushChanges,
	pushRecord,
} from '../../../../test/support/changes.js';
import { buildPatient } from '../../../../test/support/factories.js';
import { createMember, createPractice } from '../../../../test/support/practice.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { MAX_PAGE_JSON_LENGTH } from '../readPage.js';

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

async function pushNote() {
	const [{ record }] = await pushChanges(owner, [buildNoteCreate(patient)]);
	return record;
}

test('a pull returns only what changed after its cursor', async () => {
	const { cursor } = await pullAll(owner);
	const note = await pushNote();

	expect((await pullPage(owner, { since: cursor })).records).toEqual({ note: [note] });
});

test('a deleted note arrives as a tombstone', async () => {
	const note = await pushNote();
	await pushChanges(owner, [buildDelete('note', note)]);

	expect((await pullAll(owner)).records.note).toEqual([
		{ id: note.id, spaceId: space.id, version: note.version + 1, deletedAt: expect.any(String) },
	]);
});

test.each([{ since: 'not-a-cursor' }, { timeoutSeconds: 26 }])(
	'the query %j gets 400',
	async (query) => {
		expect((await owner.get('/sync').query(query)).status).toBe(400);
	},
);

describe('permissions', () => {
	test('a member without identity and notes gets a stub, and no note or conflict', async () => {
		const member = await createMember(server, space, { calendar: 'edit' });
		const note = await pushNote();
		await pushChanges(
			owner,
			['A', 'B'].map((text) => buildUpdate('note', note, { text })),
		);

		expect((await pullPage(member)).records).toEqual({
			patient: [{ id: patient.id, spaceId: space.id, version: patient.version, deletedAt: null }],
		});
	});

	test('a new epoch brings the older records of a newly granted section', async () => {
		const member = await createMember(server, space, {});
		const note = await pushNote();
		const { cursor } = await pullAll(member);
		await server.pool.query(
			'UPDATE memberships SET permissions = $2, sync_epoch = DEFAULT WHERE user_id = $1',
			[member.user.id, { notes: 'view' }],
		);

		expect((await pullAll(member, cursor)).records.note).toEqual([note]);
	});

	test('the cursor of a removed member returns nothing of the space', async () => {
		const member = await createMember(server, space, { notes: 'view' });
		const { cursor } = await pullAll(member);
		await server.pool.query('DELETE FROM memberships WHERE user_id = $1', [member.user.id]);
		await pushNote();

		const { spaces, records } = await pullPage(member, { since: cursor });

		expect({ spaces, records }).toEqual({ spaces: [], records: {} });
	});
});

describe('a deleted patient', () => {
	let note;
	let deletedPatient;

	beforeEach(async () => {
		note = await pushNote();
		[{ record: deletedPatient }] = await pushChanges(owner, [buildDelete('patient', patient)]);
	});

	test('reaches the owner with its name and without its children', async () => {
		expect((await pullPage(owner)).records).toEqual({
			patient: [
				expect.objectContaining({
					lastName: patient.lastName,
					deletedAt: deletedPatient.deletedAt,
				}),
			],
		});
	});

	test('brings its children back to an up-to-date device when restored', async () => {
		const { cursor } = await pullAll(owner);

		await pushChanges(owner, [buildRestore(deletedPatient)]);

		expect((await pullAll(owner, cursor)).records).toMatchObject({
			patient: [{ deletedAt: null }],
			note: [{ ...note, version: expect.any(Number) }],
		});
	});
});

describe('a space larger than one page', () => {
	const text = 'a'.repeat(50_000);
	const noteCount = MAX_PAGE_JSON_LENGTH / text.length + 10;
	const listIds = (records) => records.map((record) => record.id);
	let noteIds;

	beforeEach(async () => {
		const changes = Array.from({ length: noteCount }, () => buildNoteCreate(patient, { text }));
		await pushChanges(owner, changes);
		noteIds = changes.map((change) => change.entityId);
	});

	test('sends each record exactly once', async () => {
		expect(listIds((await pullAll(owner)).records.note)).toEqual(noteIds);
	});

	test('sends even the newest patient in the first page', async () => {
		const newestPatient = await pushRecord(owner, space, 'patient', buildPatient());

		const page = await pullPage(owner);

		expect([page.hasMore, page.records.patient]).toEqual([true, [patient, newestPatient]]);
	});

	test('sends a record again that changes between two pages', async () => {
		const { cursor } = await pullPage(owner);
		await pushChanges(owner, [buildUpdate('patient', patient, { contacts: 'Son' })]);

		expect((await pullAll(owner, cursor)).records.patient).toMatchObject([{ contacts: 'Son' }]);
	});

	test("does not displace the member's other space", async () => {
		const other = await createPractice(server);
		await addMember(server, other.space, owner, { permissions: { identity: 'view' } });

		const { records } = await pullAll(owner);

		expect(listIds(records.patient).sort()).toEqual([patient.id, other.patient.id].sort());
	});
});

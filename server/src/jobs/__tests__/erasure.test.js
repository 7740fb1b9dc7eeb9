import { addHours } from 'date-fns';
import { signInUser } from '../../../../test/support/apiUsers.js';
import {
	buildDelete,
	buildRestore,
	buildUpdate,
	pullAll,
	pushChanges,
} from '../../../../test/support/changes.js';
import { createMarkedSpace, findMarkers } from '../../../../test/support/markedSpace.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { eraseExpiredPatients } from '../eraseExpiredPatients.js';
import { eraseExpiredSpaces } from '../eraseExpiredSpaces.js';

const RESTORE_PERIOD_HOURS = 30 * 24;

let server;
let owner;
let space;
let records;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space, records } = await createMarkedSpace(server, await signInUser(server)));
});
afterAll(() => server.stop());

function runJobAfter(job, hourCount = RESTORE_PERIOD_HOURS + 1) {
	return job({ ...server.dependencies, clock: { now: () => addHours(new Date(), hourCount) } });
}

/** Returns the space's rows by table, for every table that has any. */
async function dumpSpace({ id }) {
	const { rows: tables } = await server.pool.query(
		"SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'space_id'",
	);
	const dump = {};
	for (const { name } of tables) {
		const { rows } = await server.pool.query(`SELECT * FROM ${name} WHERE space_id = $1`, [id]);
		if (rows.length > 0) dump[name] = rows;
	}
	return dump;
}

describe('a deleted patient', () => {
	beforeEach(() => pushChanges(owner, [buildDelete('patient', records.patient)]));

	test('is unchanged in the last hour of the restore period', async () => {
		const expected = await dumpSpace(space);

		await runJobAfter(eraseExpiredPatients, RESTORE_PERIOD_HOURS - 1);

		expect(await dumpSpace(space)).toEqual(expected);
	});

	test('is unchanged once restored', async () => {
		await pushChanges(owner, [buildRestore(records.patient), buildRestore(records.deletedPatient)]);
		const expected = await dumpSpace(space);

		await runJobAfter(eraseExpiredPatients);

		expect(await dumpSpace(space)).toEqual(expected);
	});

	test('leaves no content in any table after the restore period', async () => {
		await runJobAfter(eraseExpiredPatients);

		const { templates, ...otherTables } = await dumpSpace(space);
		expect(findMarkers(otherTables)).toEqual([]);
	});

	test('keeps no birth date or sex in its erased row', async () => {
		await runJobAfter(eraseExpiredPatients);

		const { patients } = await dumpSpace(space);
		expect(patients[0]).toMatchObject({ first_name: null, birth_date: null, sex: null });
	});

	test('reaches an up-to-date device as a tombstone once erased', async () => {
		const { cursor } = await pullAll(owner);

		await runJobAfter(eraseExpiredPatients);

		expect((await pullAll(owner, cursor)).records.patient).toContainEqual({
			id: records.patient.id,
			spaceId: space.id,
			version: expect.any(Number),
			deletedAt: expect.any(String),
		});
	});

	test('is erased once by two concurrent runs', async () => {
		const readCounter = async () => Number((await dumpSpace(space)).space_counters[0].value);
		const deletedPatientCount = 2;
		const expectedCounter = (await readCounter()) + deletedPatientCount;

		await Promise.all([runJobAfter(eraseExpiredPatients), runJobAfter(eraseExpiredPatients)]);

		expect(await readCounter()).toBe(expectedCounter);
	});

	test('cannot be restored once erased, even by a server whose clock is behind', async () => {
		await runJobAfter(eraseExpiredPatients);

		const [result] = await pushChanges(owner, [buildRestore(records.patient)]);

		expect(result.error.code).toBe('restore_expired');
	});
});

test("erasing one patient keeps the other patients' records", async () => {
	const { records: expected } = await pullAll(owner);

	await runJobAfter(eraseExpiredPatients);

	expect((await pullAll(owner)).records).toEqual({ ...expected, patient: expect.any(Array) });
});

test('a push replayed after the erasure writes no content back', async () => {
	const changes = [buildUpdate('note', records.note, { text: `${records.note.text} edited` })];
	await pushChanges(owner, [...changes, buildDelete('patient', records.patient)]);
	await runJobAfter(eraseExpiredPatients);

	const results = await pushChanges(owner, changes);

	expect(results).toEqual([{ changeId: changes[0].id, status: 'applied' }]);
	expect(await dumpSpace(space)).not.toHaveProperty('notes');
});

describe('a deleted space', () => {
	beforeEach(() => owner.delete(`/spaces/${space.id}`).expect(204));

	test('is unchanged in the last hour of the 30 days', async () => {
		const expected = await dumpSpace(space);

		await runJobAfter(eraseExpiredSpaces, RESTORE_PERIOD_HOURS - 1);

		expect(await dumpSpace(space)).toEqual(expected);
	});

	test('leaves no row in any table after 30 days', async () => {
		await runJobAfter(eraseExpiredSpaces);

		expect(await dumpSpace(space)).toEqual({});
	});

	test("is erased without the owner's other space", async () => {
		const { space: otherSpace } = await createMarkedSpace(server, owner);
		const expected = await dumpSpace(otherSpace);

		await runJobAfter(eraseExpiredSpaces);

		expect(await dumpSpace(otherSpace)).toEqual(expected);
	});
});

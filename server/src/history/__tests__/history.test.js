import { jest } from '@jest/globals';
import pg from 'pg';
import { createSpace, signInUser } from '../../../../test/support/apiUsers.js';
import { requestHistory } from '../../../../test/support/audit.js';
import {
	buildCreate,
	buildDelete,
	buildRestore,
	buildUpdate,
	pushChanges,
	pushRecord,
} from '../../../../test/support/changes.js';
import { buildNote } from '../../../../test/support/factories.js';
import { createMember, createPractice } from '../../../../test/support/practice.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { HISTORY_PAGE_SIZE } from '../readHistory.js';

let server;
let owner;
let space;
let patient;
let note;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
	note = await pushRecord(
		owner,
		space,
		'note',
		buildNote({ patientId: patient.id, text: 'First' }),
	);
});
afterAll(() => server.stop());

async function readRevisions(apiUser, entity, record) {
	return (await requestHistory(apiUser, entity, record).expect(200)).body.revisions;
}

const buildNoteEdit = (text) => buildUpdate('note', note, { text });

async function countPushStatements(changeCount) {
	const changes = Array.from({ length: changeCount }, (_, index) => [
		buildCreate(space, 'note', buildNote({ patientId: patient.id })),
		buildUpdate('note', note, { text: `Edit ${index} of ${changeCount}` }),
	]);
	const querySpy = jest.spyOn(pg.Client.prototype, 'query');
	await pushChanges(owner, changes.flat());
	const statementCount = querySpy.mock.calls.length;
	querySpy.mockRestore();
	return statementCount;
}

test('lists each version with its author and time, newest first', async () => {
	const member = await createMember(server, space, { notes: 'edit' });
	const change = buildNoteEdit('Second');
	await pushChanges(member, [change]);

	const revisions = await readRevisions(owner, 'note', note);

	expect(revisions).toMatchObject([
		{
			action: 'record_updated',
			authorId: member.user.id,
			writtenAt: change.createdAt,
			values: { text: 'Second' },
			previousValues: { text: 'First' },
		},
		{ action: 'record_created', authorId: owner.user.id, values: { text: 'First' } },
	]);
});

test('keeps a version that the same batch replaces', async () => {
	await pushChanges(owner, [buildNoteEdit('Second'), buildNoteEdit('Third')]);

	const revisions = await readRevisions(owner, 'note', note);

	expect(revisions.map(({ values }) => values.text)).toEqual(['Third', 'Second', 'First']);
});

test('lists an edit from a slow device clock first, with the time of its arrival', async () => {
	const createdAt = '2020-01-01T00:00:00.000Z';
	await pushChanges(owner, [{ ...buildNoteEdit('Backdated'), createdAt }]);

	const [edit, creation] = await readRevisions(owner, 'note', note);

	expect(edit.writtenAt).toBe(createdAt);
	expect(Date.parse(edit.receivedAt)).toBeGreaterThanOrEqual(Date.parse(creation.receivedAt));
});

test('a repeated push adds no version', async () => {
	const change = buildNoteEdit('Second');
	await pushChanges(owner, [change]);

	await pushChanges(owner, [change]);

	expect(await readRevisions(owner, 'note', note)).toHaveLength(2);
});

test('a rejected change adds no version', async () => {
	const member = await createMember(server, space, { notes: 'view' });

	await pushChanges(member, [buildNoteEdit('Refused')]);

	expect(await readRevisions(owner, 'note', note)).toHaveLength(1);
});

test('the number of SQL statements of a push does not grow with the batch', async () => {
	const expectedCount = await countPushStatements(2);

	expect(await countPushStatements(100)).toBe(expectedCount);
});

test('the second page starts with the version that the first page ends by replacing', async () => {
	const edits = Array.from({ length: HISTORY_PAGE_SIZE }, (_, index) => buildNoteEdit(`${index}`));
	await pushChanges(owner, edits);
	const firstPage = (await requestHistory(owner, 'note', note)).body;

	const response = await requestHistory(owner, 'note', note).query({
		cursor: firstPage.nextCursor,
	});

	expect(firstPage.revisions.at(-1).previousValues).toEqual({ text: 'First' });
	expect(response.body).toMatchObject({
		revisions: [{ values: { text: 'First' } }],
		nextCursor: null,
	});
});

test('names an author who has deleted their account', async () => {
	const member = await createMember(server, space, { notes: 'edit' });
	await pushChanges(member, [buildNoteEdit('Second')]);
	await member.delete('/me', { email: member.user.email }).expect(204);

	const [revision] = await readRevisions(owner, 'note', note);

	expect(revision.authorName).toBe(member.user.displayName);
});

test('with identity=none and treatments=view, a patient has only their allergies', async () => {
	const member = await createMember(server, space, { treatments: 'view' });
	await pushChanges(owner, [
		buildUpdate('patient', patient, { allergies: ['latex'], firstName: 'Renamed' }),
		buildUpdate('patient', patient, { lastName: 'Renamed' }),
	]);

	const revisions = await readRevisions(member, 'patient', patient);

	expect(revisions.map(({ values, previousValues }) => [values, previousValues])).toEqual([
		[{ allergies: ['latex'], hasNoKnownAllergies: false }, { allergies: patient.allergies }],
		[{ allergies: patient.allergies, hasNoKnownAllergies: false }, {}],
	]);
});

test('lists the deletion and the restore of a patient', async () => {
	await pushChanges(owner, [buildDelete('patient', patient), buildRestore(patient)]);

	const revisions = await readRevisions(owner, 'patient', patient);

	expect(revisions.map(({ action }) => action)).toEqual([
		'record_restored',
		'record_deleted',
		'record_created',
	]);
});

test('a deleted note gives 404', async () => {
	await pushChanges(owner, [buildDelete('note', note)]);

	expect((await requestHistory(owner, 'note', note)).status).toBe(404);
});

test('the note of a deleted patient gives 404', async () => {
	await pushChanges(owner, [buildDelete('patient', patient)]);

	expect((await requestHistory(owner, 'note', note)).status).toBe(404);
});

test('the id of a note in another space gives 404', async () => {
	const otherOwner = await signInUser(server);
	const otherSpace = await createSpace(otherOwner);

	const response = await requestHistory(otherOwner, 'note', { ...note, spaceId: otherSpace.id });

	expect(response.status).toBe(404);
});

import { buildUniformPermissions } from '@curvalis/domain/permissions/permissions';
import { resetSyncAfterRestore } from '@curvalis/server/sync/databaseRestore';
import { readRejectedItem } from '@/lib/sync/unsentItems';
import { changeAccess } from '../support/apiUsers.js';
import { savePhoto } from '../support/attachments.js';
import { buildUpdate, pullAll, pushChanges, pushRecord } from '../support/changes.js';
import { buildNote, buildPatient } from '../support/factories.js';
import { createMember, createPractice } from '../support/practice.js';
import { buildPdfBytes } from '../support/sampleFiles.js';
import { createTestDevice } from '../support/testDevice.js';
import { startTestServer } from '../support/testServer.js';

const ALL_EDIT = buildUniformPermissions('edit');

let server;
let owner;
let space;
let patient;
let member;
let device;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space } = await createPractice(server));
	patient = await pushRecord(owner, space, 'patient', buildPatient({ allergies: ['iodine'] }));
	member = await createMember(server, space, ALL_EDIT);
	device = await createTestDevice({ server, user: member, space });
});
afterAll(() => server.stop());

async function syncPermissions(overrides) {
	await changeAccess(owner, space, member, { permissions: { ...ALL_EDIT, ...overrides } });
	await device.sync();
}

function getShownItem() {
	const viewer = { userId: member.user.id, spaces: device.getState('sync').spaces };
	return readRejectedItem(device.listRejectedItems()[0], viewer);
}

describe('an allergy that is unsent when identity is hidden', () => {
	beforeEach(async () => {
		await device.getActions().updateRecord('patient', patient, { allergies: ['iodine', 'latex'] });
		await syncPermissions({ identity: 'none' });
	});

	test('is kept without the allergies that the record already had', () => {
		expect(device.listRejectedItems()[0].change.payload).toEqual({ allergies: ['latex'] });
	});

	test("does not replace a colleague's later allergy when it is retried", async () => {
		const allergies = ['iodine', 'penicillin'];
		await pushChanges(owner, [buildUpdate('patient', patient, { allergies })]);
		await syncPermissions({ identity: 'edit' });

		await device.getAccount().rejectedActions.retryItem(device.listRejectedItems()[0].id);
		await device.sync();

		const { records } = await pullAll(owner);
		expect(records.patient.at(-1).allergies).toEqual(['iodine', 'penicillin', 'latex']);
	});
});

describe('an unsent report whose source section is hidden', () => {
	beforeEach(async () => {
		const report = { kind: 'report', title: 'Report', mime: 'application/pdf' };
		const values = { ...report, patientId: patient.id, sourceSections: ['notes'] };
		await device.getActions().createAttachment(values, buildPdfBytes());
		await syncPermissions({ notes: 'none' });
	});

	test('has no file to open', () => {
		expect(getShownItem().attachment).toBeNull();
	});

	test('can be retried once the section is granted again', async () => {
		await syncPermissions({ notes: 'view' });

		expect(getShownItem()).toMatchObject({ canRetry: true, attachment: { kind: 'report' } });
	});
});

test('an unsent photo can still be opened when documents are hidden', async () => {
	const photo = await savePhoto(device, patient);

	await syncPermissions({ documents: 'none' });

	expect(getShownItem().attachment.id).toBe(photo.id);
});

describe('once notes are hidden, a note that the server lost in a restore', () => {
	async function loseNoteOf(author) {
		const values = buildNote({ patientId: patient.id, text: 'Lost text' });
		const note = await pushRecord(author, space, 'note', values);
		await device.sync();
		await server.pool.query('DELETE FROM notes WHERE id = $1', [note.id]);
		await resetSyncAfterRestore(server.pool);
		await device.sync();
	}

	test('shows no text to a colleague of its author', async () => {
		await loseNoteOf(owner);

		await syncPermissions({ notes: 'none' });

		expect(getShownItem().values).toEqual({});
	});

	test('still shows its text to its author', async () => {
		await loseNoteOf(member);

		await syncPermissions({ notes: 'none' });

		expect(getShownItem().values.text).toBe('Lost text');
	});
});

import { randomUUID } from 'node:crypto';
import { buildUniformPermissions } from '@curvalis/domain/permissions/permissions';
import { changeAccess } from '../support/apiUsers.js';
import { requestHistory } from '../support/audit.js';
import { buildDelete, buildUpdate, pullAll, pushChanges, pushRecord } from '../support/changes.js';
import { buildConsultation } from '../support/factories.js';
import { createMember, createPractice } from '../support/practice.js';
import { createTestDevice } from '../support/testDevice.js';
import { startTestServer } from '../support/testServer.js';

const ALL_EDIT = buildUniformPermissions('edit');

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

describe.each([
	{ field: 'evaluationIds', section: 'evaluations' },
	{ field: 'attachmentIds', section: 'documents' },
])('$field for a member with $section=none', ({ field, section }) => {
	const permissions = { ...ALL_EDIT, [section]: 'none' };
	const linkedId = randomUUID();
	let owner;
	let space;
	let member;
	let consultation;
	let memberCopy;

	beforeEach(async () => {
		const practice = await createPractice(server);
		({ owner, space } = practice);
		const values = buildConsultation({ patientId: practice.patient.id, [field]: [linkedId] });
		consultation = await pushRecord(owner, space, 'consultation', values);
		member = await createMember(server, space, permissions);
		[memberCopy] = (await pullAll(member)).records.consultation;
	});

	const readStoredLinks = async () => (await pullAll(owner)).records.consultation[0][field];

	/** Without base values, replacing the links leaves the old ones in a conflict. */
	function replaceLinksWithConflict() {
		const change = buildUpdate('consultation', consultation, { [field]: [randomUUID()] });
		return pushChanges(owner, [{ ...change, baseValues: null, baseVersion: 0 }]);
	}

	test('is empty in a pull', () => {
		expect(memberCopy).toEqual({ ...consultation, [field]: [] });
	});

	test('is empty in a push result', async () => {
		const [result] = await pushChanges(member, [buildUpdate('consultation', memberCopy, {})]);

		expect(result.record[field]).toEqual([]);
	});

	test('has no conflict and no last write in a pull', async () => {
		await replaceLinksWithConflict();

		const { records } = await pullAll(member);

		expect(records).toMatchObject({ conflict: [], consultation: [{ fieldWrites: null }] });
	});

	test('is not in the history', async () => {
		await replaceLinksWithConflict();

		const response = await requestHistory(member, 'consultation', consultation);

		expect(response.body.revisions).toHaveLength(1);
		expect(response.text).not.toContain(field);
	});

	test('is kept by an edit that sends the empty list without a base', async () => {
		const change = buildUpdate('consultation', memberCopy, { note: 'Edited', [field]: [] });

		const [result] = await pushChanges(member, [{ ...change, baseValues: null }]);

		expect(result.status).toBe('applied');
		expect(await readStoredLinks()).toEqual([linkedId]);
	});

	test('is kept by an edit that names a link to remove', async () => {
		await pushChanges(member, [buildUpdate('consultation', consultation, { [field]: [] })]);

		expect(await readStoredLinks()).toEqual([linkedId]);
	});

	test('does not block a delete, even with an open conflict', async () => {
		await replaceLinksWithConflict();
		const change = { ...buildDelete('consultation', memberCopy), seenConflictIds: [] };

		const [result] = await pushChanges(member, [change]);

		expect(result.status).toBe('applied');
	});

	test('reaches the device once the section is granted', async () => {
		const device = await createTestDevice({ server, user: member, space });
		await changeAccess(owner, space, member, { permissions: ALL_EDIT });

		await device.sync();

		expect(device.listRecords('consultation')).toEqual([consultation]);
	});

	test("leaves the device's storage once the section is hidden", async () => {
		await changeAccess(owner, space, member, { permissions: ALL_EDIT });
		const device = await createTestDevice({ server, user: member, space });
		await changeAccess(owner, space, member, { permissions });

		await device.sync();

		const { storage } = device.getAccount();
		const entries = await storage.readEntries(await storage.listNames());
		expect(JSON.stringify(entries)).not.toContain(linkedId);
	});
});

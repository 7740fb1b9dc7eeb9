import { createRecordTable } from '../createRecordTable.js';

function createTable() {
	const table = createRecordTable({ userId: 'user' });
	table.setConfirmedRecord('note-a', { id: 'note-a', patientId: 'a', text: 'Of A' });
	table.setConfirmedRecord('note-b', { id: 'note-b', patientId: 'b', text: 'Of B' });
	return table;
}

function buildItem(op, entityId, payload = {}) {
	return { change: { entity: 'note', entityId, op, payload, createdAt: '2027-01-08T09:00:00Z' } };
}

test("a change to one patient keeps the identity of another patient's list", () => {
	const table = createTable();
	const previousList = table.listPatientRecords('b');

	table.addPendingItem(buildItem('update', 'note-a', { text: 'Edited' }));

	expect(table.listPatientRecords('b')).toBe(previousList);
});

test('a pending create joins the cached list of its patient', () => {
	const table = createTable();
	table.listPatientRecords('a');

	table.addPendingItem(buildItem('create', 'note-c', { patientId: 'a', text: 'New' }));

	expect(table.listPatientRecords('a')).toMatchObject([{ text: 'Of A' }, { text: 'New' }]);
});

test('the records grouped by patient follow a pending edit', () => {
	const table = createTable();
	table.groupRecordsByPatient();

	table.addPendingItem(buildItem('update', 'note-a', { text: 'Edited' }));

	expect(Object.fromEntries(table.groupRecordsByPatient())).toMatchObject({
		a: [{ text: 'Edited' }],
		b: [{ text: 'Of B' }],
	});
});

test('a pending delete hides the record', () => {
	const table = createTable();

	table.addPendingItem(buildItem('delete', 'note-a'));

	expect(table.getRecord('note-a')).toBeUndefined();
	expect(table.listRecords()).toMatchObject([{ id: 'note-b' }]);
});

test('removing a pending edit shows the confirmed record again', () => {
	const table = createTable();
	const item = buildItem('update', 'note-a', { text: 'Edited' });
	table.addPendingItem(item);

	table.removePendingItem(item);

	expect(table.getRecord('note-a').text).toBe('Of A');
});

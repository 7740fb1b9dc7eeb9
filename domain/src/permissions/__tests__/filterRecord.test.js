import { filterRecord } from '../filterRecord.js';

const owner = { role: 'owner', permissions: {} };
const stub = { id: 'record-1', spaceId: 'space-1', version: 4, deletedAt: null };
const tombstone = { ...stub, deletedAt: '2027-01-08T09:00:00.000Z' };
const allergyFields = { allergies: ['latex'], hasNoKnownAllergies: false };
const patient = { ...stub, ...allergyFields, lastName: 'Moreau' };

const buildMember = (permissions) => ({ role: 'member', permissions });

test('returns the same object when nothing is hidden', () => {
	expect(filterRecord(buildMember({ identity: 'view' }), 'patient', patient)).toBe(patient);
});

test('returns null for a record of a hidden section', () => {
	expect(filterRecord(buildMember({ identity: 'edit' }), 'note', stub)).toBeNull();
});

test('returns a patient stub with identity=none', () => {
	expect(filterRecord(buildMember({ notes: 'edit' }), 'patient', patient)).toEqual(stub);
});

test('adds the allergies to the stub with treatments=view', () => {
	expect(filterRecord(buildMember({ treatments: 'view' }), 'patient', patient)).toEqual({
		...stub,
		...allergyFields,
	});
});

test('returns a deleted note without its text', () => {
	expect(filterRecord(owner, 'note', { ...tombstone, text: 'Private' })).toEqual(tombstone);
});

test('returns the content of a deleted patient only to the owner', () => {
	const deletedPatient = { ...patient, ...tombstone };

	expect(filterRecord(owner, 'patient', deletedPatient)).toBe(deletedPatient);
	expect(filterRecord(buildMember({ identity: 'edit' }), 'patient', deletedPatient)).toEqual(
		tombstone,
	);
});

test.each([
	[['notes'], { documents: 'view', notes: 'view' }, true],
	[['notes'], { documents: 'view' }, false],
	[['notes'], { notes: 'view' }, false],
	[null, { documents: 'view', notes: 'view' }, false],
])(
	'a report of sections %j, with permissions %j, has visibility %s',
	(sourceSections, permissions, isVisible) => {
		const report = { ...stub, kind: 'report', sourceSections };

		expect(filterRecord(buildMember(permissions), 'attachment', report)).toBe(
			isVisible ? report : null,
		);
	},
);

test.each([
	['note', 'text', { notes: 'view' }, true],
	['note', 'text', { identity: 'edit' }, false],
	['patient', 'contacts', { treatments: 'edit' }, false],
	['patient', 'allergies', { treatments: 'view' }, true],
])(
	'a conflict on %s.%s, with permissions %j, has visibility %s',
	(entity, field, permissions, isVisible) => {
		const conflict = { ...stub, entity, field, sourceSections: [] };

		expect(filterRecord(buildMember(permissions), 'conflict', conflict)).toBe(
			isVisible ? conflict : null,
		);
	},
);

test('hides a conflict on the title of a hidden report', () => {
	const conflict = { ...stub, entity: 'attachment', field: 'title', sourceSections: ['identity'] };

	expect(filterRecord(buildMember({ documents: 'edit' }), 'conflict', conflict)).toBeNull();
});

import { listConflictVersions } from '../listConflictVersions.js';
import { findOpenConflicts, groupOpenConflicts } from '../openConflicts.js';

function buildConflict(overrides) {
	return {
		id: 'conflict-1',
		version: 1,
		entity: 'note',
		entityId: 'note-1',
		field: 'text',
		replacedValue: 'Replaced',
		replacedAuthorId: 'first-author',
		resolvedAt: null,
		...overrides,
	};
}

describe('groupOpenConflicts', () => {
	test('groups the conflicts of one field, oldest first', () => {
		const older = buildConflict({ version: 1 });
		const newer = buildConflict({ version: 2 });

		expect(groupOpenConflicts([newer, older])).toEqual([[older, newer]]);
	});

	test('separates two fields of one record', () => {
		const conflicts = [buildConflict({ field: 'reason' }), buildConflict({ field: 'note' })];

		expect(groupOpenConflicts(conflicts)).toHaveLength(2);
	});

	test('omits resolved conflicts', () => {
		expect(groupOpenConflicts([buildConflict({ resolvedAt: '2027-01-08T09:00:00Z' })])).toEqual([]);
	});
});

test('findOpenConflicts finds a later conflict on the field of a resolved one', () => {
	const resolved = buildConflict({ resolvedAt: '2027-01-08T09:00:00Z' });
	const later = buildConflict({ id: 'conflict-2', version: 2 });

	expect(findOpenConflicts([resolved, later], resolved)).toEqual([later]);
});

describe('listConflictVersions', () => {
	const note = {
		id: 'note-1',
		text: 'Current',
		fieldWrites: { text: { authorId: 'second-author' } },
	};

	test('lists the replaced value, then the current one, each with its author', () => {
		expect(listConflictVersions(note, [buildConflict()])).toMatchObject([
			{ values: { text: 'Replaced' }, authorId: 'first-author', isCurrent: false },
			{ values: { text: 'Current' }, authorId: 'second-author', isCurrent: true },
		]);
	});

	test('attributes the current value to the author of a pending write', () => {
		const versions = listConflictVersions(note, [buildConflict()], { authorId: 'local-user' });

		expect(versions.at(-1).authorId).toBe('local-user');
	});

	test('gives a prescription the fields of its group and no others', () => {
		const treatment = { drugName: 'Sertraline', dose: '100 mg', startDate: '2027-01-08' };
		const replacedValue = { drugName: 'Sertraline', dose: '75 mg' };
		const conflict = buildConflict({ entity: 'treatment', field: 'prescription', replacedValue });

		const versions = listConflictVersions(treatment, [conflict]);

		expect(versions.map(({ values }) => values)).toEqual([
			replacedValue,
			{ drugName: 'Sertraline', dose: '100 mg' },
		]);
	});
});

import { listCurrentTemplates, readTemplateRecords } from '../customTemplates.js';

const FIRST_VERSION = { id: 'first', familyId: 'first', versionNumber: 1 };
const SECOND_VERSION = { id: 'second', familyId: 'first', versionNumber: 2 };
const PENDING_VERSION = { id: 'pending', familyId: 'first', version: 0 };

function listCurrentIds(records) {
	return listCurrentTemplates(readTemplateRecords(records)).map(({ id }) => id);
}

test('uses the publication number of a record as the template version', () => {
	expect(readTemplateRecords([{ ...SECOND_VERSION, version: 57 }])).toMatchObject([{ version: 2 }]);
});

test('gives a version that is not numbered yet the next number of its family', () => {
	const templates = readTemplateRecords([PENDING_VERSION, SECOND_VERSION, FIRST_VERSION]);

	expect(templates.at(-1)).toMatchObject({ id: 'pending', version: 3 });
});

test('lists the latest version of a family', () => {
	expect(listCurrentIds([SECOND_VERSION, FIRST_VERSION])).toEqual(['second']);
});

test('treats a version that is not numbered yet as the latest', () => {
	expect(listCurrentIds([PENDING_VERSION, SECOND_VERSION])).toEqual(['pending']);
});

test('omits a family whose latest version is archived', () => {
	const archivedVersion = { ...SECOND_VERSION, archivedAt: '2027-01-08T09:00:00.000Z' };

	expect(listCurrentIds([FIRST_VERSION, archivedVersion])).toEqual([]);
});

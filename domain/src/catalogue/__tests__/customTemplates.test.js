import { listCurrentTemplates, readTemplateRecord } from '../customTemplates.js';

const FIRST_VERSION = { id: 'first', familyId: 'first', versionNumber: 1 };
const SECOND_VERSION = { id: 'second', familyId: 'first', versionNumber: 2 };

test('uses the publication number of a record as the template version', () => {
	expect(readTemplateRecord({ ...SECOND_VERSION, version: 57 }).version).toBe(2);
});

test('lists the latest version of a family', () => {
	expect(listCurrentTemplates([SECOND_VERSION, FIRST_VERSION])).toEqual([SECOND_VERSION]);
});

test('treats a version that is not numbered yet as the latest', () => {
	const pendingVersion = { id: 'third', familyId: 'first' };

	expect(listCurrentTemplates([pendingVersion, SECOND_VERSION])).toEqual([pendingVersion]);
});

test('omits a family whose latest version is archived', () => {
	const archivedVersion = { ...SECOND_VERSION, archivedAt: '2027-01-08T09:00:00.000Z' };

	expect(listCurrentTemplates([FIRST_VERSION, archivedVersion])).toEqual([]);
});

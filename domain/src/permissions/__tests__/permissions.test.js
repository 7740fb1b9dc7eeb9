import { SECTIONS, canDeletePatient, getLevel } from '../permissions.js';

test.each([
	['owner', 'none', 'edit'],
	['member', 'edit', 'edit'],
	['member', 'view', 'view'],
	['member', undefined, 'none'],
	['readonly', 'edit', 'view'],
	['readonly', 'none', 'none'],
])('role %s with notes=%s has the level %s', (role, notes, expectedLevel) => {
	expect(getLevel({ role, permissions: { notes } }, 'notes')).toBe(expectedLevel);
});

const allEdit = Object.fromEntries(SECTIONS.map((section) => [section, 'edit']));

test('a member who edits every section can delete a patient', () => {
	expect(canDeletePatient({ role: 'member', permissions: allEdit })).toBe(true);
});

test.each(SECTIONS)('a member with %s=view cannot delete a patient', (section) => {
	expect(canDeletePatient({ role: 'member', permissions: { ...allEdit, [section]: 'view' } })).toBe(
		false,
	);
});

export const SECTIONS = [
	'identity',
	'treatments',
	'consultations',
	'notes',
	'evaluations',
	'documents',
	'calendar',
];
export const LEVELS = ['none', 'view', 'edit'];

/** Returns the effective level: an owner edits everything, and `readonly` is capped at view. */
export function getLevel({ role, permissions }, section) {
	if (role === 'owner') return 'edit';
	const level = permissions[section] ?? 'none';
	return role === 'readonly' && level === 'edit' ? 'view' : level;
}

/** Returns the effective level of every section. */
export function getEffectivePermissions(membership) {
	return Object.fromEntries(SECTIONS.map((section) => [section, getLevel(membership, section)]));
}

/** Returns the permissions that give `level` to every section. */
export function buildUniformPermissions(level) {
	return Object.fromEntries(SECTIONS.map((section) => [section, level]));
}

export function canView(membership, section) {
	return getLevel(membership, section) !== 'none';
}

export function canEdit(membership, section) {
	return getLevel(membership, section) === 'edit';
}

/** A prescriber needs the allergies even when the patient's identity is hidden. */
export function canViewAllergies(membership) {
	return canView(membership, 'identity') || canView(membership, 'treatments');
}

export function canDeletePatient(membership) {
	return SECTIONS.every((section) => canEdit(membership, section));
}

export function canRestorePatient(membership) {
	return membership.role === 'owner';
}

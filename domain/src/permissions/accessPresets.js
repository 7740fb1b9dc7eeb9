import isEqual from 'lodash/isEqual.js';
import { buildUniformPermissions, getEffectivePermissions } from './permissions.js';

/** The permissions that an invitation can start from. */
export const ACCESS_PRESETS = {
	viewAll: buildUniformPermissions('view'),
	editAll: buildUniformPermissions('edit'),
	frontDesk: { ...buildUniformPermissions('none'), identity: 'edit', calendar: 'edit' },
};

/** Returns the name of the preset that equals the effective permissions, or undefined. */
export function findAccessPreset(membership) {
	const permissions = getEffectivePermissions(membership);
	return Object.keys(ACCESS_PRESETS).find((name) => isEqual(ACCESS_PRESETS[name], permissions));
}

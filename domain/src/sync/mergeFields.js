import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { ENTITIES } from '../entities.js';

/** Applies the additions and removals between `baseSet` and `newSet` to `storedSet`. */
function mergeSets(storedSet, baseSet, newSet) {
	const kept = storedSet.filter((value) => newSet.includes(value) || !baseSet.includes(value));
	const added = newSet.filter((value) => !baseSet.includes(value) && !storedSet.includes(value));
	return [...kept, ...added];
}

/** Returns the name under which `field` conflicts: that of its group, or else its own. */
export function getConflictField(entity, field) {
	const { fieldGroups } = ENTITIES[entity];
	return Object.keys(fieldGroups).find((name) => fieldGroups[name].includes(field)) ?? field;
}

/**
 * Returns whether `field` was written after the author of `change` read it. Without a base value,
 * any newer version of the record counts as such a write.
 */
export function hasChangedSinceBase(storedRecord, { entity, baseValues, baseVersion }, field) {
	const baseValue = baseValues?.[field];
	if (baseValue === undefined) return baseVersion !== storedRecord.version;
	return ENTITIES[entity].setFields.includes(field)
		? !isEqual(new Set(storedRecord[field]), new Set(baseValue))
		: !isEqual(storedRecord[field], baseValue);
}

/**
 * Three-way merge of an update into `storedRecord`. Returns the new `values` of the payload's
 * fields, and `replacedValues`: what the update overwrote unseen, by field or group name.
 */
export function mergeFields(storedRecord, change) {
	const { setFields, flagFields, fieldGroups } = ENTITIES[change.entity];
	const values = {};
	const replacedValues = {};

	for (const [field, newValue] of Object.entries(change.payload)) {
		const storedValue = storedRecord[field];
		const baseValue = change.baseValues?.[field];
		if (setFields.includes(field) && baseValue) {
			values[field] = mergeSets(storedValue ?? [], baseValue, newValue);
			continue;
		}

		values[field] = newValue;
		const isConflict =
			!flagFields.includes(field) &&
			!isEqual(storedValue, newValue) &&
			hasChangedSinceBase(storedRecord, change, field);
		if (!isConflict) continue;

		const conflictField = getConflictField(change.entity, field);
		const group = fieldGroups[conflictField];
		replacedValues[conflictField] = group ? pick(storedRecord, group) : storedValue;
	}
	return { values, replacedValues };
}

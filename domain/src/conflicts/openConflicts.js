import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

const getFieldKey = ({ entityId, field }) => `${entityId}/${field}`;

/**
 * Returns the unresolved `conflicts` as one array per field of a record, because three concurrent
 * edits give two conflicts that need one decision. Each array is in the server's order.
 */
export function groupOpenConflicts(conflicts) {
	const openConflicts = conflicts.filter(({ resolvedAt }) => !resolvedAt);
	return Object.values(groupBy(sortBy(openConflicts, 'version'), getFieldKey));
}

/** Returns the unresolved `conflicts` on the same field of the same record as `conflict`. */
export function findOpenConflicts(conflicts, conflict) {
	const isSameField = ([first]) => getFieldKey(first) === getFieldKey(conflict);
	return groupOpenConflicts(conflicts).find(isSameField) ?? [];
}

import pick from 'lodash/pick.js';
import { ENTITIES } from '../entities.js';

/**
 * Returns the competing versions of one field of `record`: the one that each of `conflicts`
 * replaced, then the current one. Each is `{ key, values, authorId, writtenAt, isCurrent }`, and
 * an update with its `values` puts it in the record.
 *
 * `pendingWrite` is `{ authorId, createdAt }` if the current value has not reached the server.
 */
export function listConflictVersions(record, conflicts, pendingWrite) {
	const lastConflict = conflicts.at(-1);
	const { entity, field } = lastConflict;
	const groupFields = ENTITIES[entity].fieldGroups[field];
	// A patient stub has no `fieldWrites`.
	const currentWrite = pendingWrite ?? record.fieldWrites?.[field] ?? lastConflict;

	const replacedVersions = conflicts.map((conflict) => ({
		key: conflict.id,
		values: groupFields ? conflict.replacedValue : { [field]: conflict.replacedValue },
		authorId: conflict.replacedAuthorId,
		writtenAt: conflict.replacedWrittenAt,
		isCurrent: false,
	}));
	const currentVersion = {
		key: record.id,
		values: pick(record, groupFields ?? [field]),
		authorId: currentWrite.authorId,
		writtenAt: currentWrite.createdAt,
		isCurrent: true,
	};
	return [...replacedVersions, currentVersion];
}

/** Returns the version against which the differences of `version` are shown. */
export function getComparedVersion(versions, version) {
	return version.isCurrent ? versions.at(-2) : versions.at(-1);
}

import { listConflictVersions } from '@curvalis/domain/conflicts/listConflictVersions';
import { findOpenConflicts } from '@curvalis/domain/conflicts/openConflicts';
import { ENTITIES } from '@curvalis/domain/entities';
import { getConflictField } from '@curvalis/domain/sync/mergeFields';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/account/useSession';

/** Returns `{ authorId, createdAt }` of the last pending change to the field, or undefined. */
function usePendingWrite({ entity, entityId, field }) {
	const { user } = useSession();
	const writesField = ({ change }) =>
		change.entityId === entityId &&
		Object.keys(change.payload).some((name) => getConflictField(entity, name) === field);
	const item = useAccountStore('queue', ({ items }) => items.findLast(writesField));
	return item && { authorId: user.id, createdAt: item.change.createdAt };
}

/**
 * Follows the field that `conflict` is about. `versions` (see `listConflictVersions`) is empty once
 * the field has no open conflict, or its record is deleted or hidden.
 */
export function useConflictResolution(conflict) {
	const { entity, entityId, patientId } = conflict;
	const { clock } = useServices();
	const { canEdit } = usePermissions();
	const { updateRecord } = useRecordActions();
	const record = useRecord(entity, entityId);
	const pendingWrite = usePendingWrite(conflict);
	const conflicts = findOpenConflicts(usePatientRecords('conflict', patientId), conflict);
	const isOpen = Boolean(record) && conflicts.length > 0;

	/** The edit is queued first, so that an interruption leaves the conflicts open. */
	async function resolveConflicts(values, openedRecord = record, seenConflicts = conflicts) {
		await updateRecord(entity, openedRecord, values);
		const resolvedAt = clock.now().toISOString();
		for (const seenConflict of seenConflicts) {
			await updateRecord('conflict', seenConflict, { resolvedAt });
		}
	}

	return {
		record,
		conflicts,
		versions: isOpen ? listConflictVersions(record, conflicts, pendingWrite) : [],
		canResolve: Boolean(record) && canEdit(ENTITIES[entity].section),
		resolveConflicts,
	};
}

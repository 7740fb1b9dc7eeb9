import { groupOpenConflicts } from '@curvalis/domain/conflicts/openConflicts';
import { ENTITIES } from '@curvalis/domain/entities';
import { canEdit } from '@curvalis/domain/permissions/permissions';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useSpaces } from '@/hooks/spaces/useSpaces';

function listResolvableConflicts(space, getTable) {
	if (!space.isWritable) return [];
	return getTable(space.id, 'conflict')
		.listRecords()
		.filter(
			({ resolvedAt, entity, entityId }) =>
				!resolvedAt &&
				canEdit(space, ENTITIES[entity].section) &&
				getTable(space.id, entity).getRecord(entityId),
		);
}

/** Returns one open conflict for each field that awaits this user's decision, in any space. */
export function useOpenConflicts() {
	const { spaces } = useSpaces();
	const conflicts = useAccountStore(
		'records',
		useShallow(({ getTable }) =>
			spaces.flatMap((space) => listResolvableConflicts(space, getTable)),
		),
	);
	return useMemo(() => groupOpenConflicts(conflicts).map((group) => group.at(-1)), [conflicts]);
}

import { ENTITIES } from '@curvalis/domain/entities';
import { TIMELINE_ENTITIES, buildTimeline } from '@curvalis/domain/timeline/buildTimeline';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useCurrentSpaceId } from '@/hooks/spaces/useCurrentSpaceId';

/** Returns the Timeline's entities that are visible with `permissions` (from `usePermissions`). */
export function listVisibleTimelineEntities({ canView }) {
	return TIMELINE_ENTITIES.filter((entity) => canView(ENTITIES[entity].section));
}

/** Returns the entries of `buildTimeline` for one patient's records of `entities`. */
export function useTimeline(patientId, entities) {
	const spaceId = useCurrentSpaceId();
	const recordsByEntity = useAccountStore(
		'records',
		useShallow(({ getTable }) =>
			Object.fromEntries(
				entities.map((entity) => [entity, getTable(spaceId, entity).listPatientRecords(patientId)]),
			),
		),
	);
	return useMemo(() => buildTimeline(recordsByEntity), [recordsByEntity]);
}

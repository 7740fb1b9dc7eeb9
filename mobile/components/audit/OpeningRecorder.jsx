import { PATIENT_CHILD_ENTITIES } from '@curvalis/domain/entities';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useAuditQueue } from '@/hooks/audit/useAuditQueue';
import { useCurrentSpaceId } from '@/hooks/spaces/useCurrentSpaceId';
import { useLockState } from '@/hooks/account/useLockState';

const PATIENT_ENTITIES = ['patient', ...PATIENT_CHILD_ENTITIES];

function RecordOpening({ spaceId, entity, recordId }) {
	const auditQueue = useAuditQueue();
	const { isLocked, isInBackground } = useLockState();
	const isVisible = useIsFocused() && !isLocked && !isInBackground;
	const patientId = useAccountStore('records', ({ getTable }) => {
		const record = getTable(spaceId, entity).getRecord(recordId);
		return entity === 'patient' ? record?.id : record?.patientId;
	});

	useEffect(() => {
		if (isVisible && patientId) auditQueue?.recordOpening({ spaceId, patientId });
	}, [auditQueue, isVisible, spaceId, patientId]);

	return null;
}

/**
 * Records an opening of each patient that `params` lead to, through `patientId`, `noteId` or any
 * other `<entity>Id`, whenever the screen becomes visible. AppStack renders one for each route, so
 * a screen adds its own only for a patient who is not in its route's parameters.
 */
export function OpeningRecorder({ params = {} }) {
	const currentSpaceId = useCurrentSpaceId();
	return PATIENT_ENTITIES.filter((entity) => params[`${entity}Id`]).map((entity) => (
		<RecordOpening
			key={entity}
			// A conflict opens from Sync, which lists every space.
			spaceId={(entity === 'conflict' && params.spaceId) || currentSpaceId}
			entity={entity}
			recordId={params[`${entity}Id`]}
		/>
	));
}

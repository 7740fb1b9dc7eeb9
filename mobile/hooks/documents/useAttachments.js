import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';

/** Returns the patient's attachments, unsent ones included, newest first. */
export function useAttachments(patientId) {
	const attachments = usePatientRecords('attachment', patientId);
	return useMemo(() => orderBy(attachments, ['createdAt', 'id'], 'desc'), [attachments]);
}

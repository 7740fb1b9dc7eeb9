import { useRecord } from '@/hooks/records/useRecord';
import { useRecordActions } from '@/hooks/records/useRecordActions';

const LINK_FIELDS = { evaluation: 'evaluationIds', attachment: 'attachmentIds' };

/**
 * Returns `linkRecord(entity, recordId)`, which adds an evaluation or an attachment to the
 * consultation `consultationId`. Without that consultation it does nothing.
 */
export function useConsultationLink(consultationId) {
	const consultation = useRecord('consultation', consultationId);
	const { updateRecord } = useRecordActions();

	return async function linkRecord(entity, recordId) {
		if (!consultation) return;
		const field = LINK_FIELDS[entity];
		await updateRecord('consultation', consultation, {
			[field]: [...consultation[field], recordId],
		});
	};
}

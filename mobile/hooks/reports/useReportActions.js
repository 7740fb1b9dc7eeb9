import { PDF_MIME } from '@curvalis/domain/attachments/fileTypes';
import { useState } from 'react';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConsultationLink } from '@/hooks/consultations/useConsultationLink';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useServices } from '@/hooks/useServices';
import { useShareAttachment } from '@/hooks/documents/useShareAttachment';
import { showErrorToast } from '@/lib/toast';

/**
 * Returns `{ canSave, isSaved, saving, sharing }` for the `pdf` of `report`. The last two are
 * results of `useAsyncAction`. Sharing saves first, if the user may add documents.
 */
export function useReportActions({ report, pdf, consultationId, onSaved }) {
	const { haptics } = useServices();
	const { canEdit } = usePermissions();
	const { createAttachment } = useRecordActions();
	const linkRecord = useConsultationLink(consultationId);
	const { shareAttachment } = useShareAttachment();
	const [savedAttachment, setSavedAttachment] = useState(null);
	const canSave = canEdit('documents');
	const values = {
		patientId: report.patient.id,
		kind: 'report',
		title: pdf.title,
		mime: PDF_MIME,
		sourceSections: report.sourceSections,
	};

	async function saveReport() {
		if (savedAttachment) return savedAttachment;
		const attachment = await createAttachment(values, pdf.bytes);
		setSavedAttachment(attachment);
		onSaved();
		if (canEdit('consultations')) await linkRecord('attachment', attachment.id);
		haptics.notifySuccess();
		return attachment;
	}

	async function shareReport() {
		const attachment = canSave ? await saveReport() : { ...values, id: report.id };
		await shareAttachment(attachment, pdf.bytes);
	}

	return {
		canSave,
		isSaved: savedAttachment !== null,
		saving: useAsyncAction(saveReport, { onError: showErrorToast }),
		sharing: useAsyncAction(shareReport, { onError: showErrorToast }),
	};
}

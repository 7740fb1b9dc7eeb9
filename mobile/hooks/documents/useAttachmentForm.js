import { buildScanHtml } from '@curvalis/domain/attachments/buildScanHtml';
import { getTitleFromFileName } from '@curvalis/domain/attachments/fileNames';
import { PDF_MIME, isImage } from '@curvalis/domain/attachments/fileTypes';
import { attachmentSchema } from '@curvalis/domain/schemas/attachment';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConsultationLink } from '@/hooks/consultations/useConsultationLink';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFileSelection } from '@/hooks/documents/useFileSelection';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useServices } from '@/hooks/useServices';
import { showSuccessToast } from '@/lib/toast';

const formSchema = attachmentSchema.pick({ title: true, kind: true });

function getDefaultKind(file) {
	if (file.source === 'scan') return 'scan';
	return isImage(file) ? 'photo' : 'document';
}

/** The state of the form that adds an attachment: `useSchemaForm`, and its file `selection`. */
export function useAttachmentForm({ patientId, consultationId, interruptedSource }) {
	const { t } = useTranslation();
	const { printer, haptics } = useServices();
	const { createAttachment } = useRecordActions();
	const linkRecord = useConsultationLink(consultationId);
	// Saving again after only the link failed must not add the file twice.
	const savedAttachmentRef = useRef(null);
	const selection = useFileSelection({
		patientId,
		consultationId,
		interruptedSource,
		onFirstFile: (file) => suggestValues(file),
	});
	const leaveForm = useDiscardGuard(selection.files.length > 0);

	async function getContent() {
		if (!selection.isScan) return selection.files[0];
		return { mime: PDF_MIME, bytes: await printer.printToPdf(buildScanHtml(selection.files)) };
	}

	async function saveAttachment(values) {
		const { mime, bytes } = await getContent();
		// An imported report was not made from this record, so it needs no other section to be seen.
		const sourceSections = values.kind === 'report' ? [] : null;
		const attachmentValues = { ...values, patientId, mime, sourceSections };
		savedAttachmentRef.current ??= await createAttachment(attachmentValues, bytes);
		await linkRecord('attachment', savedAttachmentRef.current.id);
		haptics.notifySuccess();
		showSuccessToast(t('documents.form.saved'));
		leaveForm();
	}

	const schemaForm = useSchemaForm({
		schema: formSchema,
		defaultValues: { title: '', kind: 'photo' },
		onSubmit: saveAttachment,
	});

	function suggestValues(file) {
		const kind = getDefaultKind(file);
		const title = file.name ? getTitleFromFileName(file.name) : t(`fields.kind.${kind}`);
		schemaForm.form.reset({ kind, title });
	}

	return { ...schemaForm, selection };
}

import { attachmentSchema } from '@curvalis/domain/schemas/attachment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentRow } from '@/components/documents/AttachmentRow';
import { MissingAttachment } from '@/components/documents/MissingAttachment';
import { TitleField } from '@/components/documents/TitleField';
import { UneditableSheet } from '@/components/documents/UneditableSheet';
import { Card } from '@/components/ui/Card';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useServices } from '@/hooks/useServices';

const formSchema = attachmentSchema.pick({ title: true });

function RenameForm({ attachment }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const { updateRecord } = useRecordActions();
	const patientLabel = usePatientLabel(attachment.patientId);
	const [openedAttachment] = useState(attachment);
	const { control, isDirty, submit, isSubmitting, submitError } = useSchemaForm({
		schema: formSchema,
		defaultValues: { title: openedAttachment.title },
		async onSubmit(values) {
			await updateRecord('attachment', openedAttachment, values);
			haptics.notifySuccess();
			leaveForm();
		},
	});
	const leaveForm = useDiscardGuard(isDirty);

	return (
		<Sheet
			title={t('documents.rename')}
			subtitle={patientLabel}
			onSave={submit}
			isSaving={isSubmitting}
			error={submitError}
		>
			<ScrollBody className="pt-1">
				<Card>
					<AttachmentRow attachment={attachment} />
				</Card>
				<TitleField control={control} autoFocus onSubmitEditing={() => submit()} />
			</ScrollBody>
		</Sheet>
	);
}

export function RenameAttachmentSheet({ attachmentId }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const attachment = useRecord('attachment', attachmentId);

	if (!attachment) {
		return (
			<Sheet title={t('documents.title')}>
				<MissingAttachment />
			</Sheet>
		);
	}
	if (!canEdit('documents')) return <UneditableSheet patientId={attachment.patientId} />;
	return <RenameForm key={attachmentId} attachment={attachment} />;
}

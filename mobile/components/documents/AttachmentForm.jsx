import { ATTACHMENT_KINDS } from '@curvalis/domain/schemas/attachment';
import { useTranslation } from 'react-i18next';
import { FilePreview } from '@/components/documents/FilePreview';
import { ScanPages } from '@/components/documents/ScanPages';
import { SourceList } from '@/components/documents/SourceList';
import { TitleField } from '@/components/documents/TitleField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useAttachmentForm } from '@/hooks/documents/useAttachmentForm';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';

export function AttachmentForm({ patientId, consultationId, interruptedSource }) {
	const { t } = useTranslation();
	const patientLabel = usePatientLabel(patientId);
	const { selection, control, submit, isSubmitting, submitError } = useAttachmentForm({
		patientId,
		consultationId,
		interruptedSource,
	});
	const hasFile = selection.files.length > 0;
	const Preview = selection.isScan ? ScanPages : FilePreview;

	return (
		<Sheet
			title={t('patients.record.actions.addDocument')}
			subtitle={patientLabel}
			// A save while a page is being prepared would leave that page out.
			onSave={hasFile && !selection.isPicking ? submit : undefined}
			isSaving={isSubmitting}
			error={selection.error ?? submitError}
		>
			<ScrollBody className="pt-1">
				{interruptedSource === 'scan' ? (
					<Notice
						role="alert"
						tone="warning"
						title={t('documents.form.interruptedScan.title')}
						message={t('documents.form.interruptedScan.message')}
					/>
				) : null}
				{hasFile ? (
					<>
						<Preview selection={selection} />
						<TitleField control={control} />
						<FormField
							control={control}
							name="kind"
							as={ChoiceField}
							label={t('fields.labels.kind')}
							options={ATTACHMENT_KINDS.map((value) => ({
								value,
								label: t(`fields.kind.${value}`),
							}))}
						/>
					</>
				) : (
					<SourceList selection={selection} />
				)}
			</ScrollBody>
		</Sheet>
	);
}

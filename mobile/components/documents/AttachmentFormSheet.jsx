import { useTranslation } from 'react-i18next';
import { AttachmentForm } from '@/components/documents/AttachmentForm';
import { UneditableSheet } from '@/components/documents/UneditableSheet';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { Sheet } from '@/components/ui/Sheet';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';

export function AttachmentFormSheet({ patientId, consultationId, interruptedSource }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const patient = useRecord('patient', patientId);
	const consultation = useRecord('consultation', consultationId);
	const canLink = consultation?.patientId === patientId && canEdit('consultations');

	if (!patient) {
		return (
			<Sheet title={t('documents.title')}>
				<MissingPatient />
			</Sheet>
		);
	}
	if (!canEdit('documents')) return <UneditableSheet patientId={patientId} />;
	return (
		<AttachmentForm
			key={patientId}
			patientId={patientId}
			consultationId={canLink ? consultationId : undefined}
			interruptedSource={interruptedSource}
		/>
	);
}

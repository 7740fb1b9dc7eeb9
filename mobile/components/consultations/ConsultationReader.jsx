import { useTranslation } from 'react-i18next';
import { ConsultationLayout } from '@/components/consultations/ConsultationLayout';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { AuthoredCard } from '@/components/records/AuthoredCard';
import { MissingRecord } from '@/components/records/MissingRecord';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { ENTITY_ICONS } from '@/constants/entityIcons';
import { useDeleteConsultation } from '@/hooks/consultations/useDeleteConsultation';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { navigateBack } from '@/lib/navigateBack';

function ConsultationCard({ consultation }) {
	const { t } = useTranslation();
	const { date, reason, note } = consultation;

	return (
		<AuthoredCard record={consultation} date={date}>
			{reason ? (
				<Text selectable variant="heading">
					{reason}
				</Text>
			) : null}
			{note ? (
				<Text selectable className="text-lg leading-6">
					{note}
				</Text>
			) : null}
			{reason || note ? null : (
				<Text className="text-muted-foreground">{t('consultations.noText')}</Text>
			)}
		</AuthoredCard>
	);
}

function MissingConsultation({ consultationId }) {
	const { t } = useTranslation();
	const textKey = consultationId ? 'notFound' : 'cannotAdd';

	return (
		<MissingRecord
			entity="consultation"
			icon={consultationId ? ENTITY_ICONS.consultation : 'lock-closed-outline'}
			title={t(`consultations.${textKey}.title`)}
			message={t(`consultations.${textKey}.message`)}
		/>
	);
}

/** Shows the patient's consultation `consultationId`, or why there is none to show. */
export function ConsultationReader({ patientId, consultationId, onEdit }) {
	const { t } = useTranslation();
	const canEdit = usePermissions().canEdit('consultations');
	const patientLabel = usePatientLabel(patientId);
	const consultation = usePatientRecords('consultation', patientId).find(
		({ id }) => id === consultationId,
	);
	const deleteConsultation = useDeleteConsultation(navigateBack);

	if (!patientLabel || !consultation) {
		return (
			<Screen>
				<ScreenHeader title={t('fields.entities.consultation')} subtitle={patientLabel} />
				{patientLabel ? (
					<MissingConsultation consultationId={consultationId} />
				) : (
					<MissingPatient />
				)}
			</Screen>
		);
	}

	return (
		<ConsultationLayout
			patientId={patientId}
			consultation={consultation}
			saveFirst={(callback) => callback(consultation.id)}
			onDelete={() => deleteConsultation(consultation)}
			headerButton={
				canEdit ? <Button variant="plain" label={t('common.edit')} onPress={onEdit} /> : null
			}
		>
			<ConsultationCard consultation={consultation} />
			{canEdit ? null : (
				<Notice tone="neutral" icon="lock-closed-outline" title={t('consultations.readOnly')} />
			)}
		</ConsultationLayout>
	);
}

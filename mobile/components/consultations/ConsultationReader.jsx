import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConsultationLayout } from '@/components/consultations/ConsultationLayout';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { MissingRecord } from '@/components/records/MissingRecord';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { ENTITY_ICONS } from '@/constants/entityIcons';
import { useDeleteConsultation } from '@/hooks/useDeleteConsultation';
import { useMemberName } from '@/hooks/useMemberName';
import { usePatientLabel } from '@/hooks/usePatientLabel';
import { usePatientRecords } from '@/hooks/usePatientRecords';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import { useSyncMarks } from '@/hooks/useSyncMarks';
import { formatDateTime } from '@/lib/formatDate';
import { navigateBack } from '@/lib/navigateBack';

function ConsultationCard({ consultation }) {
	const { t } = useTranslation();
	const now = useServices().clock.now();
	const getMemberName = useMemberName();
	const getSyncMarks = useSyncMarks(consultation.patientId);
	const { date, reason, note, createdAt, updatedAt, updatedBy } = consultation;
	const authorName = getMemberName(consultation.authorId);

	return (
		<GroupedCard>
			<ListRow
				leading={<Avatar name={authorName} />}
				title={authorName}
				subtitle={formatDateTime(date, now)}
				trailing={getSyncMarks(consultation.id).isPending ? <PendingBadge /> : null}
			/>
			<View className="gap-2 p-3.5">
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
				{updatedAt === createdAt ? null : (
					<Text variant="secondary">
						{t('notes.edited', {
							name: getMemberName(updatedBy),
							time: formatDateTime(updatedAt, now),
						})}
					</Text>
				)}
			</View>
		</GroupedCard>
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
				<ScreenHeader title={t('consultations.title')} subtitle={patientLabel} />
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

import { useTranslation } from 'react-i18next';
import { AttachmentRow } from '@/components/documents/AttachmentRow';
import { NotSharedSection } from '@/components/patients/NotSharedSection';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useAttachmentPrefetch } from '@/hooks/useAttachmentPrefetch';
import { useAttachments } from '@/hooks/useAttachments';
import { useIsLoaded } from '@/hooks/useIsLoaded';
import { usePermissions } from '@/hooks/usePermissions';
import { openRecord } from '@/lib/openRecord';

/** The attachments linked to a consultation, without those deleted, hidden or not uploaded yet. */
export function ConsultationAttachments({ patientId, attachmentIds = [], onAdd }) {
	const { t } = useTranslation();
	const { canView, canEdit } = usePermissions();
	const isLoaded = useIsLoaded('attachment');
	const attachments = useAttachments(patientId).filter(({ id }) => attachmentIds.includes(id));
	useAttachmentPrefetch(patientId);
	const title = t('documents.title');
	const canAdd = canEdit('documents') && canEdit('consultations');

	if (!canView('documents')) return <NotSharedSection title={title} />;
	if (!isLoaded && attachments.length < attachmentIds.length) {
		return (
			<Section title={title}>
				<SkeletonList rowCount={1} />
			</Section>
		);
	}
	return (
		<Section title={title}>
			<GroupedCard>
				{attachments.map((attachment) => (
					<AttachmentRow
						key={attachment.id}
						attachment={attachment}
						onPress={() => openRecord('attachment', attachment)}
					/>
				))}
				{canAdd ? (
					<ListRow
						tone="tint"
						icon="add-circle-outline"
						title={t('patients.record.actions.addDocument')}
						onPress={() => onAdd()}
					/>
				) : null}
				{!canAdd && attachments.length === 0 ? (
					<Text className="p-3.5 text-muted-foreground">{t('documents.noneLinked')}</Text>
				) : null}
			</GroupedCard>
		</Section>
	);
}

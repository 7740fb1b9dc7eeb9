import { useTranslation } from 'react-i18next';
import { LinkedRecordsSection } from '@/components/consultations/LinkedRecordsSection';
import { AttachmentRow } from '@/components/documents/AttachmentRow';
import { useAttachmentPrefetch } from '@/hooks/documents/useAttachmentPrefetch';
import { useAttachments } from '@/hooks/documents/useAttachments';
import { openRecord } from '@/lib/records/recordNavigation';

/** The attachments linked to a consultation, without those deleted, hidden or not uploaded yet. */
export function ConsultationAttachments({ patientId, attachmentIds = [], onAdd }) {
	const { t } = useTranslation();
	const attachments = useAttachments(patientId).filter(({ id }) => attachmentIds.includes(id));
	useAttachmentPrefetch(patientId);

	return (
		<LinkedRecordsSection
			entity="attachment"
			linkedCount={attachmentIds.length}
			rows={attachments.map((attachment) => (
				<AttachmentRow
					key={attachment.id}
					attachment={attachment}
					onPress={() => openRecord('attachment', attachment)}
				/>
			))}
			title={t('documents.title')}
			emptyText={t('documents.noneLinked')}
			addLabel={t('patients.record.actions.addDocument')}
			onAdd={onAdd}
		/>
	);
}

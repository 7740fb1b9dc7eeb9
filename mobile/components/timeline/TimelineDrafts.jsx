import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { ENTITY_ICONS } from '@/constants/entityIcons';
import { useDraft } from '@/hooks/records/useDraft';
import { NEW_RECORD_DRAFT_KEY } from '@/hooks/records/useDraftForm';
import { openRecord } from '@/lib/records/recordNavigation';

function NewRecordDraft({ entity, patientId }) {
	const { t } = useTranslation();
	const { draft } = useDraft({ entity, patientId, key: NEW_RECORD_DRAFT_KEY });
	if (!draft) return null;
	return (
		<Notice
			icon={ENTITY_ICONS[entity]}
			title={t(`timeline.continueDraft.${entity}`)}
			onPress={() => openRecord(entity, { patientId })}
			className="mt-1.5"
		/>
	);
}

/** Links to the drafts that have no entry yet, because their record was never saved. */
export function TimelineDrafts({ patientId }) {
	return (
		<>
			<NewRecordDraft entity="consultation" patientId={patientId} />
			<NewRecordDraft entity="note" patientId={patientId} />
		</>
	);
}

import { FREE_TEXT_FIELDS } from '@curvalis/domain/entities';
import { useTranslation } from 'react-i18next';
import { SyncRow } from '@/components/sync/SyncRow';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordTitle } from '@/hooks/records/useRecordTitle';
import { getFieldLabel } from '@/lib/records/fieldRows';
import { openConflict } from '@/lib/records/recordNavigation';

export function ConflictRow({ item: conflict }) {
	const { t } = useTranslation();
	const { entity, entityId, patientId, field, authorId } = conflict;
	const getMemberName = useMemberName();
	const title = useRecordTitle(entity, useRecord(entity, entityId));
	const patientLabel = usePatientLabel(patientId);
	return (
		<SyncRow
			icon="git-merge-outline"
			tone="warning"
			title={title}
			patientLabel={patientLabel}
			status={t(FREE_TEXT_FIELDS.includes(field) ? 'conflicts.row.text' : 'conflicts.row.value', {
				field: getFieldLabel(field),
				name: getMemberName(authorId),
			})}
			onPress={() => openConflict(conflict)}
		/>
	);
}

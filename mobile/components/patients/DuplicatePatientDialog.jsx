import { useTranslation } from 'react-i18next';
import { AlertDialog } from '@/components/ui/AlertDialog';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatPatientDetails, formatPatientName } from '@/lib/patients/formatPatient';

/** Offers each of `duplicates` (`{ patient, reason }`) and still allows the save. */
export function DuplicatePatientDialog({ duplicates, saveLabel, onOpenRecord, onSave, onCancel }) {
	const { t } = useTranslation();
	const currentDate = useCurrentDate();
	return (
		<AlertDialog
			title={t('patients.duplicate.title')}
			message={t('patients.duplicate.message')}
			confirmLabel={t('patients.duplicate.open')}
			alternativeLabel={saveLabel}
			cancelLabel={t('common.discard.cancel')}
			onConfirm={() => onOpenRecord(duplicates[0].patient.id)}
			onAlternative={onSave}
			onCancel={onCancel}
		>
			<GroupedCard className="mb-2">
				{duplicates.map(({ patient, reason }) => (
					<ListRow
						key={patient.id}
						title={formatPatientName(patient)}
						subtitle={`${formatPatientDetails(patient, currentDate)}\n${t(`patients.duplicate.${reason}`)}`}
						onPress={() => onOpenRecord(patient.id)}
					/>
				))}
			</GroupedCard>
		</AlertDialog>
	);
}

import { formatAnswer } from '@curvalis/domain/scoring/formatAnswer';
import { useTranslation } from 'react-i18next';
import { AlertDialog } from '@/components/ui/AlertDialog';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatPatientLabel } from '@/lib/patients/formatPatient';

/** Asks before saving an age or sex that contradicts `patient`. */
export function IdentityMismatchDialog({ template, form, patient, onSave, onClose }) {
	const { t } = useTranslation();
	const { answerState, mismatchedKeys, prefills } = form;
	const mismatchedItems = template.items.filter(({ key }) => mismatchedKeys.includes(key));

	// This changes the result, so the user sees it in the form before saving.
	function applyRecordValues() {
		answerState.resetInputs(mismatchedKeys);
		onClose();
	}

	function saveAsEntered() {
		onClose();
		onSave();
	}

	return (
		<AlertDialog
			title={t('evaluations.mismatch.title')}
			message={formatPatientLabel(patient)}
			confirmLabel={t('evaluations.mismatch.useRecord')}
			alternativeLabel={t('evaluations.mismatch.saveAnyway')}
			onConfirm={applyRecordValues}
			onAlternative={saveAsEntered}
			onCancel={onClose}
		>
			<GroupedCard className="mb-2">
				{mismatchedItems.map((item) => (
					<ListRow
						key={item.key}
						title={item.label}
						subtitle={t('evaluations.mismatch.values', {
							entered: formatAnswer(item, answerState.answers[item.key]),
							recorded: formatAnswer(item, prefills[item.key].answer),
						})}
					/>
				))}
			</GroupedCard>
		</AlertDialog>
	);
}

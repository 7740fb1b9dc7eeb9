import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiffText } from '@/components/ui/DiffText';
import { Notice } from '@/components/ui/Notice';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { EDITOR_FIELDS } from '@/lib/consultations/consultationForm';

/**
 * Says that the record behind `draftForm` was changed or deleted elsewhere; `consultation` is its
 * current copy.
 */
export function ConsultationChangeNotice({ draftForm, consultation }) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	const { openedRecord, isDirty, isSubmitting, resetForm } = draftForm;
	// During a save, the store changes before `openedRecord` does.
	if (!openedRecord || isSubmitting) return null;

	if (!consultation) {
		return (
			<Notice
				role="alert"
				tone="warning"
				title={t('consultations.deletedElsewhere.title')}
				message={t('consultations.deletedElsewhere.message')}
			/>
		);
	}
	if (EDITOR_FIELDS.every((field) => consultation[field] === openedRecord[field])) return null;

	return (
		<Notice
			role="alert"
			tone="warning"
			icon="git-merge-outline"
			title={t('consultations.changedElsewhere.title', {
				name: getMemberName(consultation.updatedBy),
			})}
			message={t('consultations.changedElsewhere.message')}
		>
			{consultation.note === openedRecord.note ? null : (
				<Card className="mb-1 bg-background p-3">
					<DiffText text={consultation.note} comparedText={openedRecord.note} />
				</Card>
			)}
			{isDirty ? null : (
				<Button
					variant="plain"
					label={t('consultations.changedElsewhere.reload')}
					onPress={resetForm}
					className="self-start"
				/>
			)}
		</Notice>
	);
}

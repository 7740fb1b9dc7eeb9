import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { ConsultationChangeNotice } from '@/components/consultations/ConsultationChangeNotice';
import { ConsultationFields } from '@/components/consultations/ConsultationFields';
import { ConsultationLayout } from '@/components/consultations/ConsultationLayout';
import { ConsultationReader } from '@/components/consultations/ConsultationReader';
import { TodayConsultationNotice } from '@/components/consultations/TodayConsultationNotice';
import { DraftNotice } from '@/components/sync/DraftNotice';
import { Button } from '@/components/ui/Button';
import { CopyButton } from '@/components/ui/CopyButton';
import { Notice } from '@/components/ui/Notice';
import { useConsultationForm } from '@/hooks/consultations/useConsultationForm';
import { useDeleteConsultation } from '@/hooks/consultations/useDeleteConsultation';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useServices } from '@/hooks/useServices';
import { EDITOR_FIELDS } from '@/lib/consultations/consultationForm';
import { showSuccessToast } from '@/lib/toast';

/**
 * Edits the consultation `consultationId` and then calls `onEdited`, or starts a new one and then
 * leaves the screen. Typed text stays on screen whatever a sync removes.
 */
export function ConsultationEditor({ patientId, consultationId, appointmentId, onEdited }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const { canEdit } = usePermissions();
	const patient = useRecord('patient', patientId);
	const { draftForm, consultation, saveConsultation } = useConsultationForm({
		patientId,
		initialConsultationId: consultationId,
		appointmentId,
	});
	const { openedRecord } = draftForm;
	const deleteConsultation = useDeleteConsultation(draftForm.discardForm);
	const canSave = Boolean(patient) && canEdit('consultations');
	const storedId = openedRecord?.id ?? consultationId;

	if (!draftForm.isDirty && (!canSave || (storedId && !consultation))) {
		return <ConsultationReader patientId={patientId} consultationId={storedId} />;
	}

	function finishEditing(savedId) {
		if (savedId === consultationId) onEdited();
		else draftForm.leaveForm();
		haptics.notifySuccess();
		showSuccessToast(t('consultations.saved'));
	}

	return (
		<ConsultationLayout
			patientId={patientId}
			consultation={consultation}
			saveFirst={saveConsultation}
			error={draftForm.submitError}
			// With the opened texts as its base, the server refuses to delete a change that was not read.
			onDelete={() => deleteConsultation({ ...consultation, ...pick(openedRecord, EDITOR_FIELDS) })}
			headerButton={
				canSave ? (
					<Button
						variant="plain"
						label={t('common.save')}
						isLoading={draftForm.isSubmitting}
						onPress={() => saveConsultation(finishEditing)}
					/>
				) : null
			}
		>
			{canSave ? null : (
				<Notice
					role="alert"
					tone="warning"
					title={t(`consultations.blocked.${patient ? 'forbidden' : 'patientDeleted'}`)}
					message={t('notes.blocked.message')}
				/>
			)}
			{storedId || draftForm.isSubmitting ? null : (
				<TodayConsultationNotice patientId={patientId} />
			)}
			<DraftNotice draftForm={draftForm} />
			<ConsultationFields form={draftForm.form} isReadOnly={!canSave} />
			{/* Below the fields, so that it never pushes the caret under the keyboard. */}
			{canSave ? (
				<ConsultationChangeNotice draftForm={draftForm} consultation={consultation} />
			) : (
				<CopyButton text={draftForm.form.getValues(['reason', 'note']).join('\n').trim()} />
			)}
		</ConsultationLayout>
	);
}

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { OpeningRecorder } from '@/components/audit/OpeningRecorder';
import { EvaluationFormBody } from '@/components/evaluationForm/EvaluationFormBody';
import { IdentityMismatchDialog } from '@/components/evaluationForm/IdentityMismatchDialog';
import { PatientStep } from '@/components/evaluationForm/PatientStep';
import { AlertDialog } from '@/components/ui/AlertDialog';
import { Sheet } from '@/components/ui/Sheet';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useEvaluationForm } from '@/hooks/evaluations/useEvaluationForm';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useSaveEvaluation } from '@/hooks/evaluations/useSaveEvaluation';
import { useServices } from '@/hooks/useServices';
import { useStartCheckIn } from '@/hooks/checkIn/useStartCheckIn';
import { formatPatientLabel } from '@/lib/patients/formatPatient';
import { formatSeriesTitle } from '@/lib/evaluations/formatSeries';

/**
 * Runs `template`, or corrects `evaluation`. Without `patientId`, saving first asks for a patient.
 * With `onClosePreview`, it previews an unpublished `template` and cannot save.
 */
export function EvaluationForm({
	template,
	patientId,
	side,
	site,
	consultationId,
	evaluation,
	onClosePreview,
}) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const canSave = usePermissions().canEdit('evaluations') && !onClosePreview;
	const bodyRef = useRef(null);
	const [chosenPatientId, setChosenPatientId] = useState(patientId);
	// One of 'answer', 'choosePatient', 'confirmPatient' and 'resolveMismatch'.
	const [step, setStep] = useState('answer');
	const patient = useRecord('patient', chosenPatientId);
	const target = { template, patientId, side, site, consultationId, evaluation };
	const form = useEvaluationForm(target, patient);
	const isGuarded = form.isDirty && canSave && step !== 'choosePatient';
	const leaveForm = useDiscardGuard(isGuarded, {
		onDiscard: form.clearDraft,
		canKeepDraft: Boolean(patientId) && !form.draftError,
	});
	const save = useSaveEvaluation({ target, form, leaveForm });
	const checkInStart = useStartCheckIn(target, patient);
	const canStartCheckIn = template.isCheckIn && Boolean(patientId) && !evaluation;
	const title = formatSeriesTitle({ template, side: form.details.side });
	const noPatientLabel = t(
		onClosePreview ? 'templateForm.preview.subtitle' : 'evaluations.form.noPatient',
	);
	const returnToAnswers = () => setStep('answer');

	function submitForm() {
		Keyboard.dismiss();
		returnToAnswers();
		if (evaluation && !form.isDirty) leaveForm();
		else if (!bodyRef.current.validate()) haptics.notifyError();
		else if (!patient) setStep('choosePatient');
		else if (form.mismatchedKeys.length > 0) setStep('resolveMismatch');
		else save.run();
	}

	function startCheckIn() {
		Keyboard.dismiss();
		if (form.isSideMissing) bodyRef.current.validate();
		else checkInStart.run();
	}

	function choosePatient({ id }) {
		const { isValidated, result } = form.answerState;
		const isSaveRequested = isValidated && result.errors.length === 0;
		setChosenPatientId(id);
		setStep(isSaveRequested ? 'confirmPatient' : 'answer');
	}

	if (step === 'choosePatient') {
		return <PatientStep subtitle={title} onSelect={choosePatient} onCancel={returnToAnswers} />;
	}

	return (
		<Sheet
			title={evaluation ? t('evaluations.form.correctTitle', { title }) : title}
			subtitle={patient ? formatPatientLabel(patient) : noPatientLabel}
			onClose={onClosePreview}
			saveLabel={patient ? undefined : t('evaluations.form.saveToPatient')}
			onSave={canSave ? submitForm : undefined}
			isSaving={save.isRunning}
			error={save.error ?? checkInStart.error}
		>
			<OpeningRecorder params={{ patientId: chosenPatientId }} />
			<EvaluationFormBody
				ref={bodyRef}
				target={target}
				form={form}
				patient={patient}
				onChoosePatient={canSave && !patientId ? () => setStep('choosePatient') : undefined}
				onStartCheckIn={canStartCheckIn ? startCheckIn : undefined}
			/>
			{step === 'confirmPatient' && patient ? (
				<AlertDialog
					title={t('evaluations.form.confirmPatient', { title })}
					message={formatPatientLabel(patient)}
					confirmLabel={t('evaluations.form.saveToRecord')}
					onConfirm={submitForm}
					onCancel={returnToAnswers}
				/>
			) : null}
			{step === 'resolveMismatch' && patient ? (
				<IdentityMismatchDialog
					template={template}
					form={form}
					patient={patient}
					onSave={save.run}
					onClose={returnToAnswers}
				/>
			) : null}
		</Sheet>
	);
}

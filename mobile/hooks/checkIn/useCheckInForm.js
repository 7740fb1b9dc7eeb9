import { getResumeIndex, listCheckInItems } from '@curvalis/domain/evaluations/checkInItems';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConsultationLink } from '@/hooks/consultations/useConsultationLink';
import { useEvaluationForm } from '@/hooks/evaluations/useEvaluationForm';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/account/useSessionState';

const WELCOME_INDEX = -1;

function useSaveCheckIn(form, consultationId) {
	const { createRecord } = useRecordActions();
	const linkRecord = useConsultationLink(consultationId);
	const account = useSessionState((session) => session.account);
	// If a later step fails, the retry must not add a second evaluation.
	const evaluationRef = useRef(null);

	return useAsyncAction(async () => {
		evaluationRef.current ??= await createRecord('evaluation', form.values);
		await linkRecord('evaluation', evaluationRef.current.id);
		await account.checkIn.markSaved(evaluationRef.current.id);
		await form.clearDraft();
	});
}

/**
 * Steps through the evaluation form of `target`, with the same draft, one item at a time.
 * `item` is undefined on the welcome step. `showNext` saves after the last item.
 */
export function useCheckInForm(target, patient) {
	const { haptics } = useServices();
	const form = useEvaluationForm({ ...target, isCheckIn: true }, patient);
	const save = useSaveCheckIn(form, target.consultationId);
	const { answerState } = form;
	const [items] = useState(() =>
		listCheckInItems(target.template, form.prefills, answerState.answers),
	);
	const [{ index, isValidated }, setStep] = useState({ index: WELCOME_INDEX });
	const item = items[index];
	const errorCode = answerState.result.errors.find(({ itemKey }) => itemKey === item?.key)?.code;

	function showError() {
		haptics.notifyError();
		setStep({ index, isValidated: true });
	}

	function showNext() {
		Keyboard.dismiss();
		if (errorCode) showError();
		else if (index < items.length - 1) setStep({ index: index + 1 });
		else if (answerState.validate()) showError();
		else save.run();
	}

	return {
		item,
		index,
		itemCount: items.length,
		input: answerState.inputs[item?.key],
		errorCode: errorCode === 'required' && !isValidated ? undefined : errorCode,
		formErrorCode: isValidated ? answerState.getErrorCode(null) : undefined,
		hasAnswers: items.some(({ key }) => key in answerState.answers),
		side: form.details.side,
		draftError: form.draftError,
		save,
		showNext,
		showPrevious: () => setStep({ index: Math.max(index - 1, WELCOME_INDEX) }),
		resumeItems: () => setStep({ index: getResumeIndex(items, answerState.answers) }),
		changeInput: (input) => answerState.setInput(item.key, input),
	};
}

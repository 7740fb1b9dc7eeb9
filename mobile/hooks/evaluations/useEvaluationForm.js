import { readInputs } from '@curvalis/domain/evaluations/answerInputs';
import { findPreviousEvaluation } from '@curvalis/domain/evaluations/findPreviousEvaluation';
import { getEvaluationDate } from '@curvalis/domain/evaluations/getEvaluationDate';
import { findIdentityMismatches, getPrefills } from '@curvalis/domain/evaluations/getPrefills';
import { getSiteAnswers } from '@curvalis/domain/evaluations/site';
import { min } from 'date-fns';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useEffect, useState } from 'react';
import { useAnswers } from '@/hooks/evaluations/useAnswers';
import { useEvaluationDraft } from '@/hooks/evaluations/useEvaluationDraft';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { useRecord } from '@/hooks/records/useRecord';
import { useServices } from '@/hooks/useServices';
import { formatIsoDate } from '@/lib/formatDate';

function getDefaultDetails({ template, side }, { openedEvaluation, consultation, startedAt }) {
	if (openedEvaluation) {
		return { day: formatIsoDate(openedEvaluation.date), side: openedEvaluation.side };
	}
	return {
		day: formatIsoDate(consultation ? min([consultation.date, startedAt]) : startedAt),
		side: template.hasLaterality && side ? side : null,
	};
}

/**
 * The unsaved state of the evaluation form, kept as a draft. `target` is `{ template, patientId?,
 * side?, site?, consultationId?, evaluation?, isCheckIn? }` as the form was opened. `patient` is the
 * one chosen. A check-in reads no earlier evaluation, so that the patient sees no earlier result.
 */
export function useEvaluationForm(target, patient) {
	const { template } = target;
	const { clock } = useServices();
	const getTemplate = useGetTemplate();
	const evaluations = usePatientRecords('evaluation', target.isCheckIn ? undefined : patient?.id);
	const consultation = useRecord('consultation', target.consultationId);
	const { initialDraft, openedEvaluation, reopenEvaluation, draftError, storeDraft, clearDraft } =
		useEvaluationDraft(target);
	const [startedAt, setStartedAt] = useState(initialDraft?.startedAt ?? clock.now().toISOString());
	const [enteredDetails, setEnteredDetails] = useState(initialDraft?.details ?? {});

	const defaultDetails = getDefaultDetails(target, { openedEvaluation, consultation, startedAt });
	const details = { ...defaultDetails, ...enteredDetails };
	const { day, side } = details;
	const prefills = patient ? getPrefills({ template, patient, evaluations, getTemplate, day }) : {};
	const baseAnswers = readInputs(
		template,
		openedEvaluation?.answers ?? {
			...mapValues(prefills, 'answer'),
			...getSiteAnswers(template, target.site),
		},
	);
	const answerState = useAnswers({ template, baseAnswers, initialInputs: initialDraft?.inputs });
	const { answers, enteredInputs } = answerState;
	const isDirty = !isEqual(answers, baseAnswers) || !isEqual(details, defaultDetails);

	useEffect(() => {
		storeDraft(isDirty ? { startedAt, inputs: enteredInputs, details: enteredDetails } : null);
	}, [storeDraft, isDirty, startedAt, enteredInputs, enteredDetails]);

	const values = {
		patientId: patient?.id,
		templateId: template.id,
		templateVersion: template.version,
		answers,
		side,
		date: getEvaluationDate({
			day,
			now: clock.now(),
			originalDate: openedEvaluation?.date ?? startedAt,
		}),
	};

	return {
		answerState,
		details,
		values,
		prefills,
		isDirty,
		draftError,
		clearDraft,
		openedEvaluation,
		isRestored: startedAt === initialDraft?.startedAt,
		isSideMissing: Boolean(template.hasLaterality) && side === null,
		mismatchedKeys: findIdentityMismatches(prefills, answers),
		previousEvaluation: findPreviousEvaluation(evaluations, { ...openedEvaluation, ...values }),

		changeDetails(newDetails) {
			setEnteredDetails((current) => ({ ...current, ...newDetails }));
		},

		/** Discards the changes and starts again from the current record. */
		resetForm() {
			reopenEvaluation();
			answerState.resetInputs(Object.keys(enteredInputs));
			setEnteredDetails({});
			setStartedAt(clock.now().toISOString());
		},
	};
}

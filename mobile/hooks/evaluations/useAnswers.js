import { readInputs } from '@curvalis/domain/evaluations/answerInputs';
import { getLiveResult } from '@curvalis/domain/evaluations/getLiveResult';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { useCallback, useState } from 'react';

const NO_ANSWERS_ERROR = { itemKey: null, code: 'no_answers' };

/**
 * The answers being given to `template`, without any storage. `baseAnswers` (prefills, or those of
 * a corrected evaluation) apply to the items that have no entry in `enteredInputs`.
 * `result` is that of `getLiveResult`. `setInput(itemKey, input)` is stable.
 */
export function useAnswers({ template, baseAnswers = {}, initialInputs = {} }) {
	const [enteredInputs, setEnteredInputs] = useState(initialInputs);
	const [isValidated, setIsValidated] = useState(false);
	const inputs = { ...baseAnswers, ...enteredInputs };
	const answers = readInputs(template, inputs);
	const result = getLiveResult(template, answers);
	const isBlankOptionalForm = isEmpty(answers) && !template.items.some((item) => item.required);
	const errors = isBlankOptionalForm ? [NO_ANSWERS_ERROR] : result.errors;

	const setInput = useCallback(
		(itemKey, input) => setEnteredInputs((current) => ({ ...current, [itemKey]: input })),
		[],
	);

	return {
		enteredInputs,
		inputs,
		answers,
		result,
		isValidated,
		setInput,

		/** Returns the items `itemKeys` to their base answers. */
		resetInputs(itemKeys) {
			setEnteredInputs((current) => omit(current, itemKeys));
			setIsValidated(false);
		},

		/** Returns the error to show for `itemKey`, or for the whole form when `itemKey` is null. */
		getErrorCode(itemKey) {
			const code = errors.find((error) => error.itemKey === itemKey)?.code;
			const isMissingAnswer = code === 'required' || code === NO_ANSWERS_ERROR.code;
			return isMissingAnswer && !isValidated ? undefined : code;
		},

		/** Starts showing missing answers as errors. Returns the first `{ itemKey, code }`, or null. */
		validate() {
			setIsValidated(true);
			return errors[0] ?? null;
		},
	};
}

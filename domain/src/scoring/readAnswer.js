import sum from 'lodash/sum.js';

export const MAX_TEXT_ANSWER_LENGTH = 10_000;

/** Returns false for undefined, null, blank text and an empty selection. */
export function isAnswered(answer) {
	if (typeof answer === 'string') return answer.trim() !== '';
	if (Array.isArray(answer)) return answer.length > 0;
	return answer !== undefined && answer !== null;
}

function isOptionIndex(item, answer) {
	return Number.isInteger(answer) && answer >= 0 && answer < item.options.length;
}

function matchesItemType(item, answer) {
	switch (item.type) {
		case 'single':
			return isOptionIndex(item, answer);
		case 'multi':
			return (
				Array.isArray(answer) &&
				answer.every((index) => isOptionIndex(item, index)) &&
				new Set(answer).size === answer.length
			);
		case 'yesno':
			return typeof answer === 'boolean';
		case 'number':
			return Number.isFinite(answer);
		case 'text':
			return typeof answer === 'string';
	}
}

function findErrorCode(item, answer) {
	if (!isAnswered(answer)) return item.required ? 'required' : null;
	if (item.type === 'text' && answer.length > MAX_TEXT_ANSWER_LENGTH) return 'too_long';
	if (item.type !== 'number') return matchesItemType(item, answer) ? null : 'invalid_answer';
	if (!matchesItemType(item, answer)) return 'invalid_number';
	if (answer < (item.min ?? -Infinity)) return 'below_min';
	if (answer > (item.max ?? Infinity)) return 'above_max';
	return item.isInteger && !Number.isInteger(answer) ? 'not_integer' : null;
}

function getValue(item, answer) {
	switch (item.type) {
		case 'single':
			return item.options[answer].points;
		case 'yesno':
			return item.options?.length > 0 ? item.options[Number(answer)].points : 0;
		case 'multi': {
			const applicablePoints = answer
				.map((index) => item.options[index].points)
				.filter((points) => points !== null);
			return applicablePoints.length > 0 ? sum(applicablePoints) : null;
		}
		case 'number':
			return answer;
		case 'text':
			return null;
	}
}

/** Returns the `errorCode` (or null) of the answer to `item`, and its `value` in expressions. */
export function readAnswer(item, answers) {
	const answer = Object.hasOwn(answers, item.key) ? answers[item.key] : undefined;
	const errorCode = findErrorCode(item, answer);
	if (errorCode) return { value: NaN, errorCode };
	return { value: isAnswered(answer) ? getValue(item, answer) : null, errorCode };
}

import { isAnswered, readAnswer } from '../scoring/readAnswer.js';

/** Returns the items to ask a patient: all but those that a valid, unchanged prefill answers. */
export function listCheckInItems(template, prefills, answers) {
	const isPrefilled = (item) =>
		item.key in prefills &&
		answers[item.key] === prefills[item.key].answer &&
		!readAnswer(item, answers).errorCode;
	const items = template.items.filter((item) => !isPrefilled(item));
	return items.length > 0 ? items : template.items;
}

/** Returns the index of the first of `items` without a valid answer, or else of the last one. */
export function getResumeIndex(items, answers) {
	const index = items.findIndex(
		(item) => !isAnswered(answers[item.key]) || readAnswer(item, answers).errorCode,
	);
	return index === -1 ? items.length - 1 : index;
}

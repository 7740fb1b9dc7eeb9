import { isAnswered } from '../scoring/readAnswer.js';
import { getScale } from '../scoring/scales.js';
import { scoreEvaluation } from '../scoring/scoreEvaluation.js';

/** Returns `{ item, answer }` for each answered item, in the template's order. */
export function listAnswers({ answers }, template) {
	return template.items
		.filter(({ key }) => Object.hasOwn(answers, key) && isAnswered(answers[key]))
		.map((item) => ({ item, answer: answers[item.key] }));
}

/** Returns `{ label, total, unit, bandLabel }` for each subscale that has a result. */
export function listSubscaleResults({ answers }, template) {
	if (!template.subscales) return [];
	return scoreEvaluation(template, answers)
		.subscales.filter(({ total }) => total !== null)
		.map(({ key, label, total, band }) => ({
			label,
			total,
			unit: getScale(template, key).unit,
			bandLabel: band?.label,
		}));
}

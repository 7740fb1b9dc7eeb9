import { listScales } from '../scoring/scales.js';
import { scoreEvaluation } from '../scoring/scoreEvaluation.js';

/** Returns `{ key, template, scale, total, band }` for the total (`key` null) and each subscale. */
export function listScores({ template, answers }) {
	const result = scoreEvaluation(template, answers);
	return listScales(template).map((scale) => {
		const { total, band } = result.subscales.find(({ key }) => key === scale.key) ?? result;
		return { key: scale.key, template, scale, total, band };
	});
}

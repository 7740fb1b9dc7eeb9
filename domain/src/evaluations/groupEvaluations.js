import { compareByClinicalDate } from '../patients/clinicalOrder.js';

/** Returns the key shared by all evaluations of one score, across its versions, on one side. */
export function getGroupKey(evaluation, template) {
	const familyId = template?.familyId ?? evaluation.templateId;
	return evaluation.side ? `${familyId}.${evaluation.side}` : familyId;
}

/**
 * Returns `[{ key, template, side, evaluations }]`, one per score family and side, with the most
 * recently evaluated group first and its evaluations oldest first.
 *
 * `template` is the version of the latest evaluation. It is undefined when `getTemplate` lacks that
 * version; the group is kept, because its stored band and alerts may need review.
 */
export function groupEvaluations(evaluations, getTemplate) {
	const groupsByKey = new Map();
	const newestFirst = [...evaluations].sort(compareByClinicalDate).reverse();
	for (const evaluation of newestFirst) {
		const template = getTemplate(evaluation.templateId, evaluation.templateVersion);
		const key = getGroupKey(evaluation, template);
		if (!groupsByKey.has(key)) {
			groupsByKey.set(key, { key, template, side: evaluation.side ?? null, evaluations: [] });
		}
		groupsByKey.get(key).evaluations.unshift(evaluation);
	}
	return [...groupsByKey.values()];
}

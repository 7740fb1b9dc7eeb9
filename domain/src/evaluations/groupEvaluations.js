import { compareByClinicalDate } from '../patients/clinicalOrder.js';
import { getSiteKey, getSiteLabel } from './site.js';

/** Returns the key shared by all evaluations of one score, across its versions, on one side and site. */
export function getGroupKey(evaluation, template) {
	const familyId = template?.familyId ?? evaluation.templateId;
	return [familyId, evaluation.side, getSiteKey(evaluation)].filter(Boolean).join('.');
}

/**
 * Returns `[{ key, template, side, site, evaluations }]`, one per `getGroupKey`, with the most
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
			const site = getSiteLabel(evaluation, template);
			groupsByKey.set(key, { key, template, side: evaluation.side ?? null, site, evaluations: [] });
		}
		groupsByKey.get(key).evaluations.unshift(evaluation);
	}
	return [...groupsByKey.values()];
}

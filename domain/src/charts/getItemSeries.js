import { SHARED_ITEM_KEYS } from '../catalogue/sharedItems.js';
import { getGroupKey } from '../evaluations/groupEvaluations.js';
import { getSiteLabel } from '../evaluations/site.js';
import { compareByClinicalDate } from '../patients/clinicalOrder.js';
import { hasTotal, listSummedItems } from '../scoring/scales.js';

function isItemEqualToTotal(item, template) {
	if (template.formula) return template.formula === item.key;
	return hasTotal(template) && listSummedItems(template).every((summedItem) => summedItem === item);
}

/** Leaves out age, and an item whose curve would repeat the total's. */
function listChartedItems(template) {
	return template.items
		.filter((item) => item.type === 'number' && item.key !== 'age')
		.filter((item) => SHARED_ITEM_KEYS.has(item.key) || !isItemEqualToTotal(item, template));
}

function getSeriesIdentity(item, evaluation, template) {
	if (SHARED_ITEM_KEYS.has(item.key)) {
		return { key: `item.${item.key}.${item.unit}`, template: null, side: null, site: null };
	}
	return {
		// Another version of the template may measure the item in another unit.
		key: [getGroupKey(evaluation, template), 'item', item.key, item.unit].filter(Boolean).join('.'),
		template,
		side: evaluation.side ?? null,
		site: getSiteLabel(evaluation, template),
	};
}

/**
 * Returns one series per answered number item. A shared measurement has one series across all
 * templates that use the same unit, and its `template` is null.
 */
export function getItemSeries(evaluations, getTemplate) {
	const seriesByKey = new Map();
	for (const evaluation of [...evaluations].sort(compareByClinicalDate)) {
		const template = getTemplate(evaluation.templateId, evaluation.templateVersion);
		if (!template) continue;

		for (const item of listChartedItems(template)) {
			const value = evaluation.answers[item.key];
			if (!Number.isFinite(value)) continue;

			const identity = getSeriesIdentity(item, evaluation, template);
			const earlierPoints = seriesByKey.get(identity.key)?.points ?? [];
			const point = { evaluationId: evaluation.id, date: evaluation.date, value, band: null };
			seriesByKey.set(identity.key, {
				...identity,
				itemKey: item.key,
				label: item.label,
				unit: item.unit,
				scoreDirection: 'neutral',
				range: null,
				bands: [],
				points: [...earlierPoints, point],
			});
		}
	}
	return [...seriesByKey.values()];
}

import omit from 'lodash/omit.js';
import { SHARED_ITEM_KEYS } from '../catalogue/sharedItems.js';
import { PREFILLED_ITEM_KEYS } from '../evaluations/getPrefills.js';
import { TOTAL_KEY } from '../scoring/buildScope.js';
import { parseExpression } from '../scoring/parseExpression.js';

// A calculation is what a copy of a built-in template has beyond a plain sum: a formula, variables,
// subscales or conditional bands. The builder cannot edit it, only keep it whole or remove it.

const RECORD_ITEM_KEYS = new Set([...PREFILLED_ITEM_KEYS, ...SHARED_ITEM_KEYS, 'site']);

/** Returns whether the key of `item` has a fixed meaning, which prefills and charts rely on. */
export function isRecordItem(item) {
	return RECORD_ITEM_KEYS.has(item.key);
}

export function isPlainSum(scoring) {
	return scoring.hasTotal && !scoring.formula;
}

export function isSummed(item, scoring) {
	return isPlainSum(scoring) && item.isScored && item.type !== 'text';
}

/** Returns those of 'formula', 'subscales' and 'conditionalBands' that the form values have. */
export function listCalculationParts({ scoring, bands }) {
	return [
		scoring.formula && 'formula',
		scoring.subscales?.length > 0 && 'subscales',
		bands.some((band) => band.condition) && 'conditionalBands',
	].filter(Boolean);
}

/** Returns the Set of keys that the calculation and the alerts read, directly or through variables. */
export function getReferencedKeys({ scoring, bands }) {
	const { formula, variables = [], subscales = [], alerts = [] } = scoring;
	const allBands = [...bands, ...subscales.flatMap((subscale) => subscale.bands)];
	const expressions = [
		formula,
		...[...variables, ...subscales].map((entry) => entry.formula),
		...[...allBands, ...alerts].map((entry) => entry.condition),
	];
	return new Set(expressions.filter(Boolean).flatMap((text) => parseExpression(text).keys));
}

/** Returns `scoring` without the alert at `index`, and without variables once nothing reads them. */
export function removeAlert(values, index) {
	const alerts = values.scoring.alerts.filter((_alert, alertIndex) => alertIndex !== index);
	const needsVariables = alerts.length > 0 || listCalculationParts(values).length > 0;
	return { ...(needsVariables ? values.scoring : omit(values.scoring, 'variables')), alerts };
}

/** Returns `{ items, bands, scoring }` as a plain sum, without what depended on the calculation. */
export function removeCalculation({ items, bands, scoring }) {
	const { formula, alerts = [] } = scoring;
	const keptKeys = [...items.map(({ key }) => key), ...(formula ? [] : [TOTAL_KEY])];
	const keptAlerts = alerts.filter(({ condition }) =>
		parseExpression(condition).keys.every((key) => keptKeys.includes(key)),
	);

	if (formula) {
		return {
			items: items.map((item) => (isRecordItem(item) ? { ...item, isScored: false } : item)),
			bands: [],
			scoring: { hasTotal: true, unit: '', scoreDirection: 'neutral', alerts: keptAlerts },
		};
	}
	return {
		items,
		bands: bands.some((band) => band.condition) ? [] : bands,
		scoring: { ...omit(scoring, 'variables', 'subscales'), hasTotal: true, alerts: keptAlerts },
	};
}

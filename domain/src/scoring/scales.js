// A scale is a template's total or one of its subscales. Both kinds have the fields
// `formula`, `bands`, `unit`, `decimalPlaces`, `range` and `scoreDirection`.

/** Also the precision of a scale that declares no `decimalPlaces`. */
export const MAX_DECIMAL_PLACES = 6;

/** Returns the items that make up the total of a template without a formula. */
export function listSummedItems(template) {
	return template.items.filter((item) => item.type !== 'text' && item.isScored !== false);
}

/** Returns false for a form, and for an instrument that has only subscales. */
export function hasTotal(template) {
	if (template.hasTotal === false) return false;
	return Boolean(template.formula) || listSummedItems(template).length > 0;
}

/**
 * Returns the subscale `subscaleKey`, or without one the total, whose `key` is null.
 * A subscale inherits `decimalPlaces` and `scoreDirection` from the template, but not `unit`.
 */
export function getScale(template, subscaleKey) {
	const { title, formula, bands, unit, decimalPlaces, range, scoreDirection } = template;
	if (!subscaleKey) {
		return { key: null, label: title, formula, bands, unit, decimalPlaces, range, scoreDirection };
	}
	const subscale = template.subscales?.find(({ key }) => key === subscaleKey);
	if (!subscale) throw new Error(`template ${template.id} has no subscale ${subscaleKey}`);
	return { bands: [], decimalPlaces, scoreDirection, ...subscale };
}

export function listSubscales(template) {
	return (template.subscales ?? []).map(({ key }) => getScale(template, key));
}

/** Returns the total, if the template has one, followed by the subscales. */
export function listScales(template) {
	const subscales = listSubscales(template);
	return hasTotal(template) ? [getScale(template), ...subscales] : subscales;
}

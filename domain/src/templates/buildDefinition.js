import isUndefined from 'lodash/isUndefined.js';
import omitBy from 'lodash/omitBy.js';
import sortBy from 'lodash/sortBy.js';
import { parseDecimal } from '../scoring/parseDecimal.js';
import { hasTotal, listSummedItems } from '../scoring/scales.js';
import { isSummed } from './calculation.js';
import { hasOptions } from './itemEdits.js';

const DEFAULT_DECIMAL_PLACES = 1;

const omitUndefined = (object) => omitBy(object, isUndefined);
const readText = (text) => text.trim() || undefined;

/** Returns null for a blank limit, and NaN, which the schema refuses, for text that is no number. */
function readLimit(text) {
	return text.trim() === '' ? null : (parseDecimal(text) ?? NaN);
}

function buildOptions(item, scoring) {
	// The form hides the points of an item that is not summed, so they cannot be an error.
	const fallbackPoints = isSummed(item, scoring) ? NaN : 0;
	return item.options.map(({ label, points }) => ({
		label,
		points: points === null ? null : (parseDecimal(points) ?? fallbackPoints),
	}));
}

function buildItem(item, scoring) {
	const { key, label, type, required, isScored, isInteger, alternateUnits } = item;
	return omitUndefined({
		key,
		label,
		help: readText(item.help),
		type,
		required,
		isScored,
		...(hasOptions(item) && { options: buildOptions(item, scoring) }),
		...(type === 'number' && {
			min: readLimit(item.min),
			max: readLimit(item.max),
			unit: readText(item.unit),
			isInteger,
			alternateUnits,
		}),
	});
}

function buildBand(band) {
	const { from, to, description } = band;
	return omitUndefined({
		...band,
		from: readLimit(from),
		to: readLimit(to),
		description: readText(description),
	});
}

/** Without rounding, a sum of decimal numbers could fall between any two bands. */
function getDefaultDecimalPlaces({ items, bands, formula }) {
	const hasDecimals = listSummedItems({ items }).some(
		(item) => item.type === 'number' && !item.isInteger,
	);
	return hasDecimals && !formula && bands.length > 0 ? DEFAULT_DECIMAL_PLACES : undefined;
}

/** Returns the unvalidated definition of the form `values`. Items and bands keep their indexes. */
export function buildDefinition(values) {
	const { title, specialty, isCheckIn, hasLaterality, scoring } = values;
	const { formula } = scoring;
	const items = values.items.map((item) => buildItem(item, scoring));
	const bands = hasTotal({ ...scoring, items }) ? values.bands.map(buildBand) : [];
	return omitUndefined({
		...scoring,
		title,
		specialty,
		description: readText(values.description),
		population: readText(values.population),
		instructions: readText(values.instructions),
		adaptedFrom: readText(values.adaptedFrom),
		recommended: false,
		isCheckIn,
		hasLaterality,
		items,
		bands,
		unit: readText(scoring.unit),
		decimalPlaces: scoring.decimalPlaces ?? getDefaultDecimalPlaces({ items, bands, formula }),
	});
}

/** Sorts by lower limit within each condition. Conditions keep their order: the first match applies. */
export function sortBands(bands) {
	return sortBy(bands, [
		({ condition }) => bands.findIndex((band) => band.condition === condition),
		({ from }) => from ?? -Infinity,
	]);
}

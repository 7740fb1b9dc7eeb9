import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { getScoreRange } from '../scoring/getScoreRange.js';

// Form values are what the template builder edits. They differ from a definition in that numbers
// are text as typed, and that the fields of the total are grouped under `scoring`. They have no
// abbreviation, citation or sources, so a copy cannot pass for a published instrument.

const SCORING_FIELDS = ['formula', 'variables', 'subscales', 'alerts', 'range', 'decimalPlaces'];

export const BLANK_TEMPLATE = {
	title: '',
	specialty: 'general-practice',
	isCheckIn: false,
	items: [],
	bands: [],
};

function formatLimit(limit) {
	return String(limit ?? '');
}

/** `points` stays null for an option that is not applicable. */
export function getOptionValues({ label, points }) {
	return { label, points: points === null ? null : String(points) };
}

export function getItemValues(item) {
	return {
		help: '',
		unit: '',
		isScored: true,
		// Takes effect if the item becomes a number.
		isInteger: item.type !== 'number',
		...item,
		options: (item.options ?? []).map(getOptionValues),
		min: formatLimit(item.min),
		max: formatLimit(item.max),
	};
}

export function getBandValues({ from, to, ...band }) {
	const defaults = { label: '', description: '', priority: 'none' };
	return { ...defaults, ...band, from: formatLimit(from), to: formatLimit(to) };
}

/** `original` records the range that the cut-offs of `definition` were chosen for. */
export function getFormValues(definition) {
	// The range of a sum follows from its items, so a declared one would become outdated.
	const template = definition.formula ? definition : omit(definition, 'range');
	return {
		title: template.title,
		specialty: template.specialty,
		description: template.description ?? '',
		population: template.population ?? '',
		instructions: template.instructions ?? '',
		isCheckIn: template.isCheckIn,
		hasLaterality: template.hasLaterality ?? false,
		adaptedFrom: template.adaptedFrom ?? '',
		items: template.items.map(getItemValues),
		bands: template.bands.map(getBandValues),
		scoring: {
			...pick(template, SCORING_FIELDS),
			hasTotal: template.hasTotal ?? true,
			unit: template.unit ?? '',
			scoreDirection: template.scoreDirection ?? 'neutral',
		},
		original: { range: getScoreRange(template), cutOffs: template.bands.map(({ from }) => from) },
	};
}

/** Returns the form values of a copy. One of a built-in template records what it is adapted from. */
export function getCopyValues(template, title) {
	const adaptedFrom = template.spaceId ? template.adaptedFrom : template.title;
	return getFormValues({ ...template, title, adaptedFrom });
}

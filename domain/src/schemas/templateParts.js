import { z } from 'zod';

import { MAX_DECIMAL_PLACES } from '../scoring/scales.js';

export const ITEM_TYPES = ['single', 'multi', 'number', 'text', 'yesno'];
export const BAND_PRIORITIES = ['none', 'low', 'high'];
export const SCORE_DIRECTIONS = ['higherIsWorse', 'higherIsBetter', 'neutral'];

export const MAX_OPTION_COUNT = 50;
export const MAX_BAND_COUNT = 50;
const MAX_MAGNITUDE = 1_000_000;

/** Unlike `createRequiredTextSchema` it aborts, so that an overlong expression is never parsed. */
export function createTextSchema(maxLength) {
	return z
		.string('required')
		.trim()
		.min(1, 'required')
		.max(maxLength, { error: 'too_long', abort: true });
}

export function createListSchema(elementSchema, maxCount) {
	return z.array(elementSchema, 'required').max(maxCount, { error: 'too_many', abort: true });
}

export function isAscending(lowerLimit, upperLimit) {
	return (lowerLimit ?? -Infinity) <= (upperLimit ?? Infinity);
}

function hasValidOptionCount({ type, options = [] }) {
	if (type === 'yesno') return options.length === 2;
	return type === 'single' || type === 'multi' ? options.length > 0 : options.length === 0;
}

/** Only chosen options score, so a yesno item that lists none is worth no points. */
function addDefaultOptions(item) {
	if (item.type !== 'yesno' || item.options?.length > 0) return item;
	return { ...item, options: ['No', 'Yes'].map((label) => ({ label, points: 0 })) };
}

const numberSchema = z
	.number('invalid_number')
	.min(-MAX_MAGNITUDE, 'invalid_number')
	.max(MAX_MAGNITUDE, 'invalid_number');
const keySchema = z.string('required').regex(/^[a-zA-Z][a-zA-Z0-9_-]{0,39}$/, 'invalid_key');
const expressionSchema = createTextSchema(2000);
const unitSchema = createTextSchema(30);

const optionSchema = z.strictObject({
	label: createTextSchema(500),
	points: numberSchema.nullable(),
});

const alternateUnitSchema = z.strictObject({
	unit: unitSchema,
	factor: numberSchema.positive('invalid_number'),
	offset: numberSchema.optional(),
});

export const itemSchema = z
	.strictObject({
		key: keySchema,
		label: createTextSchema(500),
		help: createTextSchema(1000).optional(),
		type: z.enum(ITEM_TYPES, 'required'),
		options: createListSchema(optionSchema, MAX_OPTION_COUNT).optional(),
		min: numberSchema.nullish(),
		max: numberSchema.nullish(),
		required: z.boolean('required'),
		isScored: z.boolean().optional(),
		isInteger: z.boolean().optional(),
		unit: unitSchema.optional(),
		alternateUnits: createListSchema(alternateUnitSchema, 4).optional(),
	})
	.overwrite(addDefaultOptions)
	.refine(hasValidOptionCount, { path: ['options'], error: 'invalid_option_count' })
	.refine(({ min, max }) => isAscending(min, max), { path: ['max'], error: 'max_below_min' })
	.refine(({ unit, alternateUnits }) => unit || !alternateUnits, {
		path: ['unit'],
		error: 'required',
	});

const bandSchema = z
	.strictObject({
		from: numberSchema.nullable(),
		to: numberSchema.nullable(),
		label: createTextSchema(120),
		priority: z.enum(BAND_PRIORITIES, 'required'),
		description: createTextSchema(500).optional(),
		condition: expressionSchema.optional(),
		conditionLabel: createTextSchema(120).optional(),
	})
	.refine(({ from, to }) => isAscending(from, to), { path: ['to'], error: 'max_below_min' });

const rangeSchema = z
	.strictObject({ min: numberSchema.nullable(), max: numberSchema.nullable() })
	.refine(({ min, max }) => isAscending(min, max), { path: ['max'], error: 'max_below_min' });

/** The fields that a template's total and a subscale have in common. */
export const scaleShape = {
	formula: expressionSchema.optional(),
	bands: createListSchema(bandSchema, MAX_BAND_COUNT),
	unit: unitSchema.optional(),
	decimalPlaces: z.int().min(0).max(MAX_DECIMAL_PLACES).optional(),
	range: rangeSchema.optional(),
	scoreDirection: z.enum(SCORE_DIRECTIONS).optional(),
};

export const subscaleSchema = z.strictObject({
	...scaleShape,
	key: keySchema,
	label: createTextSchema(120),
	formula: expressionSchema,
});

export const variableSchema = z.strictObject({ key: keySchema, formula: expressionSchema });

export const alertSchema = z.strictObject({
	condition: expressionSchema,
	label: createTextSchema(300),
});

export const sourceSchema = z.strictObject({
	title: createTextSchema(300),
	url: z.url({ protocol: /^https?$/, error: 'invalid_url' }).max(500, 'too_long'),
});

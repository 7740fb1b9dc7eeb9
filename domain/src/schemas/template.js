import { z } from 'zod';

import { SPECIALTIES } from '../catalogue/specialties.js';
import { findReferenceProblems } from '../scoring/findReferenceProblems.js';
import {
	alertSchema,
	createListSchema,
	createTextSchema,
	itemSchema,
	scaleShape,
	sourceSchema,
	subscaleSchema,
	variableSchema,
} from './templateParts.js';

export const MAX_ITEM_COUNT = 200;
export const MAX_TITLE_LENGTH = 120;
// Keeps a custom template within one sync request and one entry of the device's cache.
const MAX_JSON_LENGTH = 100_000;

const definitionShape = {
	...scaleShape,
	title: createTextSchema(MAX_TITLE_LENGTH),
	abbreviation: createTextSchema(30).optional(),
	specialty: createTextSchema(60),
	keywords: createListSchema(createTextSchema(60), 30).optional(),
	description: createTextSchema(2000).optional(),
	population: createTextSchema(500).optional(),
	instructions: createTextSchema(2000).optional(),
	citation: createTextSchema(1000).optional(),
	sources: createListSchema(sourceSchema, 10).optional(),
	// The title of the built-in template that a custom one was copied from.
	adaptedFrom: createTextSchema(MAX_TITLE_LENGTH).optional(),
	recommended: z.boolean('required'),
	isCheckIn: z.boolean('required'),
	isWordingAdapted: z.boolean().optional(),
	hasLaterality: z.boolean().optional(),
	hasTotal: z.boolean().optional(),
	items: createListSchema(itemSchema, MAX_ITEM_COUNT).min(1, 'required'),
	variables: createListSchema(variableSchema, 40).optional(),
	subscales: createListSchema(subscaleSchema, 20).optional(),
	alerts: createListSchema(alertSchema, 20).optional(),
};

function checkDefinition(template, context) {
	if (JSON.stringify(template).length > MAX_JSON_LENGTH) {
		context.addIssue({ code: 'custom', path: ['items'], message: 'too_large' });
		return;
	}
	for (const { path, code, detail } of findReferenceProblems(template)) {
		context.addIssue({ code: 'custom', path, message: code, params: { detail } });
	}
	if (template.hasTotal === false && (template.formula || template.bands.length > 0)) {
		context.addIssue({ code: 'custom', path: ['hasTotal'], message: 'total_required' });
	}
}

/** The definition of a template, without the fields that identify it. */
export const templateSchema = z.object(definitionShape).superRefine(checkDefinition);

/** One file of the catalogue. It is strict, so that a misspelt field is an error. */
export const builtInTemplateSchema = z
	.strictObject({
		id: z.string().regex(/^[a-z0-9-]+$/),
		version: z.int().min(1),
		...definitionShape,
		specialty: z.enum(SPECIALTIES),
	})
	.superRefine(checkDefinition);

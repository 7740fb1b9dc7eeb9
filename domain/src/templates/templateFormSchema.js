import { z } from 'zod';
import { templateSchema } from '../schemas/template.js';
import { normalizeText } from '../text/normalizeText.js';
import { buildDefinition, sortBands } from './buildDefinition.js';

/**
 * Returns the schema that parses form values into a definition. It refuses the names of
 * `otherTemplates`, because a result shows only the name of its score.
 */
export function createTemplateFormSchema(otherTemplates = []) {
	const names = otherTemplates.flatMap(({ title, abbreviation }) => [title, abbreviation ?? title]);
	const takenNames = new Set(names.map(normalizeText));
	const title = templateSchema.shape.title.refine(
		(text) => !takenNames.has(normalizeText(text)),
		'title_taken',
	);
	return z
		.preprocess(buildDefinition, templateSchema.safeExtend({ title }))
		.transform((definition) => ({ ...definition, bands: sortBands(definition.bands) }));
}

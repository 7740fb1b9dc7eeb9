import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { builtInTemplateSchema } from '../../schemas/template.js';
import { scoreEvaluation } from '../../scoring/scoreEvaluation.js';
import { findRuleViolations } from './catalogueRules.js';

const TEMPLATE_DIRECTORY = fileURLToPath(new URL('../../../catalogue', import.meta.url));
const EXAMPLE_DIRECTORY = fileURLToPath(new URL('../../../catalogue-examples', import.meta.url));
const MIN_EXAMPLE_COUNT = 2;
const EMPTY_RESULT = { total: null, band: null, subscales: {}, alerts: [], errors: [] };

function listJsonFiles(directory) {
	return readdirSync(directory, { recursive: true }).filter((entry) => entry.endsWith('.json'));
}

function readJson(directory, filePath) {
	return JSON.parse(readFileSync(path.join(directory, filePath), 'utf8'));
}

/** Returns the engine's result in the notation of an example's `expected`. */
function scoreExample(template, answers) {
	const { band, subscales, ...result } = scoreEvaluation(template, answers);
	const subscaleEntries = subscales.map((subscale) => [
		subscale.key,
		{ total: subscale.total, band: subscale.band?.label },
	]);
	return { ...result, band: band?.label ?? null, subscales: Object.fromEntries(subscaleEntries) };
}

const templatePaths = listJsonFiles(TEMPLATE_DIRECTORY);
const fileNames = templatePaths.map((templatePath) => path.basename(templatePath));

test('no two specialties hold the same template id', () => {
	expect(fileNames.filter((name, index) => fileNames.indexOf(name) !== index)).toEqual([]);
});

test('no two templates have the same abbreviation', () => {
	const templates = templatePaths.map((templatePath) => readJson(TEMPLATE_DIRECTORY, templatePath));
	const namesById = new Map(
		templates.map(({ id, abbreviation, title }) => [id, abbreviation ?? title]),
	);
	const names = [...namesById.values()];

	expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

// Each test reads its own file, so that one malformed file does not hide the other results.
describe.each(templatePaths)('%s', (templatePath) => {
	const readTemplate = () => readJson(TEMPLATE_DIRECTORY, templatePath);

	test('matches the schema', () => {
		expect(builtInTemplateSchema.safeParse(readTemplate()).error?.issues).toBeUndefined();
	});

	test('is stored under its specialty and id', () => {
		const { specialty, id, version } = readTemplate();

		expect([
			path.join(specialty, `${id}.json`),
			path.join(specialty, `${id}.v${version}.json`),
		]).toContain(templatePath);
	});

	test('keeps every earlier version', () => {
		const { id, version } = readTemplate();
		const earlierFileNames = Array.from(
			{ length: version - 1 },
			(_value, index) => `${id}.v${index + 1}.json`,
		);

		expect(fileNames).toEqual(expect.arrayContaining(earlierFileNames));
	});

	test('follows the catalogue rules', () => {
		expect(findRuleViolations(readTemplate())).toEqual([]);
	});

	test('scores its worked examples as expected', () => {
		const template = readTemplate();
		const examples = readJson(EXAMPLE_DIRECTORY, templatePath);

		const results = examples.map(({ name, answers }) => ({
			name,
			...scoreExample(template, answers),
		}));

		expect(results.length).toBeGreaterThanOrEqual(MIN_EXAMPLE_COUNT);
		expect(results).toEqual(
			examples.map(({ name, expected }) => ({ name, ...EMPTY_RESULT, ...expected })),
		);
	});
});

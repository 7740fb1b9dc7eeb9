import { readFileSync } from 'node:fs';
import { loadCatalogue } from '@curvalis/server/catalogue/loadCatalogue';
import { scoreEvaluation } from '../../scoring/scoreEvaluation.js';
import { getReferencedKeys, removeAlert, removeCalculation } from '../calculation.js';
import { getCopyValues } from '../formValues.js';
import { createTemplateFormSchema } from '../templateFormSchema.js';

const catalogue = loadCatalogue();
const schema = createTemplateFormSchema();
const copyTemplate = (id) => getCopyValues(catalogue.getTemplate(id), 'Copy');

function readExamples({ specialty, id }) {
	const url = new URL(`../../../catalogue-examples/${specialty}/${id}.json`, import.meta.url);
	return JSON.parse(readFileSync(url, 'utf8'));
}

describe.each(catalogue.listTemplates())('a copy of $id', (template) => {
	test('scores the worked examples like the original', () => {
		const scoreExamples = (definition) =>
			readExamples(template).map(({ answers }) => scoreEvaluation(definition, answers));

		const definition = schema.parse(copyTemplate(template.id));

		expect(scoreExamples(definition)).toEqual(scoreExamples(template));
	});

	test('is a valid template without its calculation', () => {
		const values = copyTemplate(template.id);

		const { error } = schema.safeParse({ ...values, ...removeCalculation(values) });

		expect(error).toBeUndefined();
	});
});

test.each(['citation', 'sources', 'abbreviation', 'isWordingAdapted'])(
	'a copy has no %s',
	(field) => {
		expect(schema.parse(copyTemplate('phq-9'))).not.toHaveProperty(field);
	},
);

test('a copy of a copy still names the built-in original', () => {
	const firstCopy = { ...schema.parse(copyTemplate('phq-9')), spaceId: 'space' };

	expect(getCopyValues(firstCopy, 'Second copy').adaptedFrom).toBe(
		'Patient Health Questionnaire-9',
	);
});

test('a copy cannot take the abbreviation of its original', () => {
	const values = { ...copyTemplate('phq-9'), title: 'phq-9 ' };

	const { error } = createTemplateFormSchema(catalogue.listTemplates()).safeParse(values);

	expect(error.issues).toMatchObject([{ path: ['title'], message: 'title_taken' }]);
});

test('an alert references only the items that it reads', () => {
	expect([...getReferencedKeys(copyTemplate('phq-9'))]).toEqual(['q9']);
});

test('removing an alert releases its items', () => {
	const values = copyTemplate('phq-9');

	expect(getReferencedKeys({ ...values, scoring: removeAlert(values, 0) }).size).toBe(0);
});

test.each(['bmi', 'audit-c'])('removing the calculation of %s removes its bands', (id) => {
	expect(removeCalculation(copyTemplate(id)).bands).toEqual([]);
});

import { loadCatalogue } from '@curvalis/server/catalogue/loadCatalogue';
import { formatFieldRows, listFieldRows } from '@/lib/records/fieldRows';
import {
	buildPatient,
	buildPhq9Answers,
	buildTemplate,
} from '../../../../test/support/factories.js';

const context = {
	getMemberName: () => 'Jonas Lind',
	template: loadCatalogue().getTemplate('phq-9'),
};

function listLines(entity, values) {
	return formatFieldRows(listFieldRows(entity, values, context)).split('\n');
}

test('a patient is formatted without its empty fields', () => {
	expect(listLines('patient', buildPatient({ allergies: ['latex', 'iodine'] }))).toEqual([
		'Last name: Moreau',
		'First name: Hélène',
		'Birth date: 14 Mar 1959',
		'Sex: Female',
		'Allergies: latex, iodine',
	]);
});

test('an appointment names its practitioner and shows no id', () => {
	const id = '6f1d2c3a-0000-4000-8000-000000000001';

	const lines = listLines('appointment', { patientId: id, durationMin: 30, practitionerId: id });

	expect(lines).toEqual(['Duration: 30 min', 'Practitioner: Jonas Lind']);
});

test('a template lists its questions and bands', () => {
	expect(listLines('template', buildTemplate())).toEqual([
		'Title: Pain diary',
		'Questions: Pain',
		'Bands: Mild: 0 to 9',
		'Severe: 10 to 20',
	]);
});

test('answers give the result, then the label of each chosen option', () => {
	const [resultRow, firstItemRow] = listFieldRows(
		'evaluation',
		{ answers: buildPhq9Answers(16) },
		context,
	);

	expect(resultRow.text).toBe('16 / 27 · Moderately severe');
	expect(firstItemRow.text).toBe(context.template.items[0].options[3].label);
});

test('incomplete answers give no result', () => {
	const rows = listFieldRows('evaluation', { answers: { q1: 3 } }, context);

	expect(rows.map(({ key }) => key)).not.toContain('total');
});

test('an invalid value is shown as it was entered', () => {
	expect(listLines('patient', { birthDate: '14/03/19' })).toEqual(['Birth date: 14/03/19']);
});

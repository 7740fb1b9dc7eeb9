import { checkFormValues } from '../checkFormValues.js';
import { BLANK_TEMPLATE, getFormValues } from '../formValues.js';
import { getBandSegments } from '../getBandSegments.js';
import { createTemplateFormSchema } from '../templateFormSchema.js';

const PAIN = {
	key: 'pain',
	label: 'Pain',
	type: 'number',
	min: 0,
	max: 19,
	isInteger: true,
	required: true,
};
const TEMPLATE = {
	...BLANK_TEMPLATE,
	title: 'Pain diary',
	items: [PAIN],
	bands: [
		{ from: 0, to: 9, label: 'Mild', priority: 'none' },
		{ from: 10, to: null, label: 'Severe', priority: 'high' },
	],
};
const VALUES = getFormValues(TEMPLATE);
const [MILD, SEVERE] = VALUES.bands;
const schema = createTemplateFormSchema();

const checkChanges = (changes) => checkFormValues({ ...VALUES, ...changes }, schema);
const changeItem = (changes) => ({ items: [{ ...VALUES.items[0], ...changes }] });

describe('errors', () => {
	const options = [
		{ label: 'No', points: '0' },
		{ label: 'Yes', points: '' },
	];

	test('blank points of a scored item are an error, not 0', () => {
		const check = checkChanges(changeItem({ type: 'yesno', options }));

		expect(check.getErrorCode('items.0.options.1.points')).toBe('invalid_number');
	});

	test('the hidden points of an unscored item are no error', () => {
		const check = checkChanges(changeItem({ type: 'yesno', options, isScored: false }));

		expect(check.getErrorCode('items')).toBeUndefined();
	});

	test('a band limit that is not a number is an error, not an open end', () => {
		const check = checkChanges({ bands: [MILD, { ...SEVERE, to: '2o' }] });

		expect(check.getErrorCode('bands.1.to')).toBe('invalid_number');
	});
});

describe('band problems', () => {
	test.each([
		['gap', '12', { from: 10, to: 11 }],
		['overlap', '9', { from: 9, to: 9 }],
	])('finds a %s when the second band starts at %s', (code, from, expectedRange) => {
		const check = checkChanges({ bands: [MILD, { ...SEVERE, from }] });

		expect(check.bandProblems).toMatchObject([{ code, ...expectedRange }]);
	});

	test('finds the gap between whole-number bands once an item accepts decimals', () => {
		const check = checkChanges(changeItem({ isInteger: false }));

		expect(check.bandProblems).toMatchObject([{ code: 'gap', from: 9.1, to: 9.9 }]);
	});
});

describe('warnings', () => {
	test('gives none for an unchanged template', () => {
		expect(checkChanges({}).warnings).toEqual([]);
	});

	test('warns when the range changes and the cut-offs do not', () => {
		expect(checkChanges(changeItem({ max: '40' })).warnings).toEqual(['outdatedCutOffs']);
	});

	test('still warns when a new band only covers the added totals', () => {
		const bands = [MILD, { ...SEVERE, to: '19' }, { ...SEVERE, from: '20' }];

		expect(checkChanges({ ...changeItem({ max: '40' }), bands }).warnings).toEqual([
			'outdatedCutOffs',
		]);
	});

	test('accepts a new range with new cut-offs', () => {
		const bands = [
			{ ...MILD, to: '19' },
			{ ...SEVERE, from: '20' },
		];

		expect(checkChanges({ ...changeItem({ max: '40' }), bands }).warnings).toEqual([]);
	});

	test('warns when a scored item is optional', () => {
		expect(checkChanges(changeItem({ required: false })).warnings).toEqual(['skippablePoints']);
	});

	test('warns when higher is better but the top band is the urgent one', () => {
		const scoring = { ...VALUES.scoring, scoreDirection: 'higherIsBetter' };

		expect(checkChanges({ scoring }).warnings).toEqual(['reversedDirection']);
	});
});

describe('the published definition', () => {
	test('has its bands in ascending order', () => {
		expect(schema.parse({ ...VALUES, bands: [SEVERE, MILD] }).bands).toEqual(TEMPLATE.bands);
	});

	test('has no bands without a total', () => {
		const scoring = { ...VALUES.scoring, hasTotal: false };

		expect(schema.parse({ ...VALUES, scoring }).bands).toEqual([]);
	});
});

test('band segments divide the range in proportion to their totals', () => {
	expect(getBandSegments(TEMPLATE)).toEqual([
		{ start: 0, end: 0.5, priority: 'none' },
		{ start: 0.5, end: 1, priority: 'high' },
	]);
});

import { computeEvaluationFields } from '../computeEvaluationFields.js';
import { getApplicableBands } from '../getApplicableBands.js';
import { scoreEvaluation } from '../scoreEvaluation.js';
import {
	buildBand,
	buildChoiceItem,
	buildNumberItem,
	buildSubscale,
	buildTemplate,
	buildTextItem,
} from './templateFactories.js';

const ITEMS_BY_TYPE = {
	single: buildChoiceItem('single', [0, 5, null]),
	multi: buildChoiceItem('multi', [1, 2, 4], { type: 'multi' }),
	yesno: buildChoiceItem('yesno', [1, 0], { type: 'yesno' }),
	number: buildNumberItem('number', { isInteger: true }),
	text: buildTextItem('text', { required: true }),
};

describe('a plain sum', () => {
	test('adds the points of chosen options and the numbers', () => {
		const template = buildTemplate({ items: Object.values(ITEMS_BY_TYPE) });
		const answers = { single: 1, multi: [0, 2], yesno: false, number: 3, text: '9' };

		expect(scoreEvaluation(template, answers)).toMatchObject({ total: 14, errors: [] });
	});

	test('leaves out an item with isScored false', () => {
		const items = [buildNumberItem('q1'), buildNumberItem('q2', { isScored: false })];

		expect(scoreEvaluation(buildTemplate({ items }), { q1: 1, q2: 50 }).total).toBe(1);
	});

	test('has no floating-point error', () => {
		const items = [buildNumberItem('q1'), buildNumberItem('q2')];

		expect(scoreEvaluation(buildTemplate({ items }), { q1: 0.1, q2: 0.2 }).total).toBe(0.3);
	});

	test('is provisional while a required item is missing', () => {
		expect(scoreEvaluation(buildTemplate(), { q1: 2 })).toMatchObject({
			total: 2,
			errors: [{ itemKey: 'q2', code: 'required' }],
		});
	});

	test('is null, with no band, when no item is applicable', () => {
		const template = buildTemplate({ items: [ITEMS_BY_TYPE.single], bands: [buildBand(0, 5)] });

		expect(scoreEvaluation(template, { single: 2 })).toMatchObject({
			total: null,
			band: null,
			errors: [],
		});
	});

	test('is 0, with its band, for an optional checklist in which nothing is ticked', () => {
		const items = [{ ...ITEMS_BY_TYPE.multi, required: false }];
		const template = buildTemplate({ items, bands: [buildBand(0, 2)] });

		expect(scoreEvaluation(template, {})).toMatchObject({ total: 0, band: { from: 0 } });
	});

	test('gets no points from a yesno item without options', () => {
		const items = [buildChoiceItem('q1', [], { type: 'yesno' }), buildNumberItem('q2')];

		expect(scoreEvaluation(buildTemplate({ items }), { q1: true, q2: 3 }).total).toBe(3);
	});

	test('is null for a template with hasTotal false', () => {
		expect(scoreEvaluation(buildTemplate({ hasTotal: false }), { q1: 1, q2: 1 })).toMatchObject({
			total: null,
			errors: [],
		});
	});
});

describe('answer errors', () => {
	test.each([
		['single', null, 'required'],
		['single', 3, 'invalid_answer'],
		['single', -1, 'invalid_answer'],
		['single', '1', 'invalid_answer'],
		['multi', [], 'required'],
		['multi', 1, 'invalid_answer'],
		['multi', [1, 1], 'invalid_answer'],
		['multi', [3], 'invalid_answer'],
		['yesno', 1, 'invalid_answer'],
		['number', '37abc', 'invalid_number'],
		['number', NaN, 'invalid_number'],
		['number', -1, 'below_min'],
		['number', 101, 'above_max'],
		['number', 1.5, 'not_integer'],
		['text', '  ', 'required'],
		['text', 5, 'invalid_answer'],
	])('a %s item answered %p gives %s and no total', (type, answer, code) => {
		const template = buildTemplate({ items: [ITEMS_BY_TYPE[type]] });

		expect(scoreEvaluation(template, { [type]: answer })).toMatchObject({
			total: null,
			errors: [{ itemKey: type, code }],
		});
	});

	test.each([0, 100])('accepts the limit %d of a number item', (number) => {
		expect(
			scoreEvaluation(buildTemplate({ items: [ITEMS_BY_TYPE.number] }), { number }).errors,
		).toEqual([]);
	});

	test('reports an answer to an item that the template lacks', () => {
		const { errors } = scoreEvaluation(buildTemplate(), { q1: 0, q2: 0, q3: 1 });

		expect(errors).toEqual([{ itemKey: 'q3', code: 'unknown_item' }]);
	});
});

describe('a formula', () => {
	const NOT_COMPUTABLE = { total: null, errors: [{ itemKey: null, code: 'not_computable' }] };

	test('gives no total while an input is missing', () => {
		expect(scoreEvaluation(buildTemplate({ formula: 'max(q1, q2)' }), { q1: 1 }).total).toBeNull();
	});

	test('gives an error when its result is not finite', () => {
		expect(scoreEvaluation(buildTemplate({ formula: 'q1 / q2' }), { q1: 1, q2: 0 })).toMatchObject(
			NOT_COMPUTABLE,
		);
	});

	test('gives an error when no input is applicable', () => {
		const template = buildTemplate({ items: [ITEMS_BY_TYPE.single], formula: 'mean(single)' });

		expect(scoreEvaluation(template, { single: 2 })).toMatchObject(NOT_COMPUTABLE);
	});

	test('reads variables in order', () => {
		const variables = [
			{ key: 'doubled', formula: 'q1 * 2' },
			{ key: 'shifted', formula: 'doubled + q2' },
		];

		expect(
			scoreEvaluation(buildTemplate({ variables, formula: 'shifted' }), { q1: 3, q2: 1 }).total,
		).toBe(7);
	});
});

describe('bands', () => {
	const conditionalTemplate = buildTemplate({
		bands: [
			buildBand(0, 6, { condition: 'q2 == 0', label: 'First' }),
			buildBand(0, 6, { condition: 'q2 != 0', label: 'Second' }),
		],
	});

	test('looks the band up after rounding', () => {
		const bands = [buildBand(null, 24.9), buildBand(25, null)];
		const template = buildTemplate({ items: [buildNumberItem('q1')], decimalPlaces: 1, bands });

		expect(scoreEvaluation(template, { q1: 24.95 })).toMatchObject({ total: 25, band: bands[1] });
	});

	test('takes the first of two bands that contain the total', () => {
		const bands = [buildBand(0, 2), buildBand(2, 6)];

		expect(scoreEvaluation(buildTemplate({ bands }), { q1: 1, q2: 1 }).band).toBe(bands[0]);
	});

	test('skips a band whose condition is false', () => {
		expect(scoreEvaluation(conditionalTemplate, { q1: 1, q2: 1 }).band.label).toBe('Second');
	});

	test('applies no conditional band while its input is missing', () => {
		expect(getApplicableBands(conditionalTemplate, { q1: 1 })).toEqual([]);
	});
});

describe('subscales', () => {
	test('scores a subscale as soon as its own items are answered', () => {
		const band = buildBand(0, 6);
		const subscales = [
			buildSubscale('first', 'q1 * 2', { bands: [band] }),
			buildSubscale('second', 'q2'),
		];

		expect(scoreEvaluation(buildTemplate({ subscales }), { q1: 2 }).subscales).toEqual([
			{ key: 'first', label: 'first', total: 4, band },
			{ key: 'second', label: 'second', total: null, band: null },
		]);
	});

	test('computes the total from a subscale before that subscale is rounded', () => {
		const subscales = [buildSubscale('third', 'q1 / 3', { decimalPlaces: 1 })];
		const template = buildTemplate({ subscales, formula: 'third * 3', decimalPlaces: 2 });

		expect(scoreEvaluation(template, { q1: 1, q2: 0 })).toMatchObject({
			total: 1,
			subscales: [{ total: 0.3 }],
		});
	});
});

describe('alerts', () => {
	test('raises an alert before the other items are answered', () => {
		const alerts = [{ condition: 'q1 > 0 || q2 > 0', label: 'Act now' }];

		expect(scoreEvaluation(buildTemplate({ alerts }), { q2: 1 }).alerts).toEqual(['Act now']);
	});

	test('raises no alert from an unanswered item', () => {
		const alerts = [{ condition: 'q1 < 1', label: 'Act now' }];

		expect(scoreEvaluation(buildTemplate({ alerts }), {}).alerts).toEqual([]);
	});

	test('compares the rounded total in a condition', () => {
		const alerts = [{ condition: 'total >= 2', label: 'Act now' }];
		const template = buildTemplate({ alerts, formula: 'q1 / 2', decimalPlaces: 0 });

		expect(scoreEvaluation(template, { q1: 3, q2: 0 }).alerts).toEqual(['Act now']);
	});
});

describe('computeEvaluationFields', () => {
	test('takes the worst priority of the total and the subscales', () => {
		const template = buildTemplate({
			bands: [buildBand(0, 6, { label: 'Mild', priority: 'low' })],
			subscales: [buildSubscale('first', 'q1', { bands: [buildBand(0, 3, { priority: 'high' })] })],
		});

		expect(computeEvaluationFields(template, { q1: 3, q2: 0 })).toEqual({
			total: 3,
			bandLabel: 'Mild',
			bandPriority: 'high',
			alerts: [],
		});
	});

	test('gives a null priority when no band applies', () => {
		expect(computeEvaluationFields(buildTemplate(), { q1: 3, q2: 0 })).toMatchObject({
			bandLabel: null,
			bandPriority: null,
		});
	});
});

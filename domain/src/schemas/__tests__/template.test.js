import {
	buildBand,
	buildChoiceItem,
	buildNumberItem,
	buildSubscale,
	buildTemplate,
	buildTextItem,
} from '../../scoring/__tests__/templateFactories.js';
import { MAX_ITEM_COUNT, templateSchema } from '../template.js';

function buildItems(itemCount, buildItem) {
	return Array.from({ length: itemCount }, (_value, index) => buildItem(`q${index}`));
}

function buildLargeItem(key) {
	const options = Array.from({ length: 50 }, () => ({ label: 'x'.repeat(500), points: 0 }));
	return buildChoiceItem(key, [], { options });
}

test('accepts a template with none of the optional fields', () => {
	expect(templateSchema.safeParse(buildTemplate()).error).toBeUndefined();
});

test.each([
	['no items', 'required', { items: [] }],
	['too many items', 'too_many', { items: buildItems(MAX_ITEM_COUNT + 1, buildNumberItem) }],
	['too much text in all', 'too_large', { items: buildItems(5, buildLargeItem) }],
	[
		'a repeated item key',
		'duplicate_key',
		{ items: [buildNumberItem('q1'), buildNumberItem('q1')] },
	],
	[
		'a subscale key that is an item key',
		'duplicate_key',
		{ subscales: [buildSubscale('q1', 'q2')] },
	],
	['the item key total', 'invalid_key', { items: [buildNumberItem('total')] }],
	['the item key constructor', 'invalid_key', { items: [buildNumberItem('constructor')] }],
	['a choice without options', 'invalid_option_count', { items: [buildChoiceItem('q1', [])] }],
	[
		'a yesno item with three options',
		'invalid_option_count',
		{ items: [buildChoiceItem('q1', [0, 1, 2], { type: 'yesno' })] },
	],
	[
		'an item whose max is below its min',
		'max_below_min',
		{ items: [buildNumberItem('q1', { max: -1 })] },
	],
	['a reversed band', 'max_below_min', { bands: [buildBand(3, 1)] }],
	['a formula with bad syntax', 'invalid_expression', { formula: 'q1 +' }],
	['a formula outside the allow-list', 'invalid_expression', { formula: 'q1.constructor' }],
	['an oversized formula', 'too_long', { formula: '('.repeat(100_000) }],
	['a formula that names no item', 'unknown_key', { formula: 'q3' }],
	[
		'a formula that names a text item',
		'unknown_key',
		{ items: [buildTextItem('q1')], formula: 'q1' },
	],
	[
		'a variable that names itself',
		'unknown_key',
		{ variables: [{ key: 'loop', formula: 'loop' }] },
	],
	['an alert that names no item', 'unknown_key', { alerts: [{ condition: 'q3', label: 'Act' }] }],
	[
		'a band condition that names no item',
		'unknown_key',
		{ bands: [buildBand(0, 6, { condition: 'sex' })] },
	],
	['bands without a total', 'total_required', { hasTotal: false, bands: [buildBand(0, 6)] }],
])('rejects %s with %s', (_description, expectedCode, overrides) => {
	const { error } = templateSchema.safeParse(buildTemplate(overrides));

	expect(error.issues.map((issue) => issue.message)).toEqual([expectedCode]);
});

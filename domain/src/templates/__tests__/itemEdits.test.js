import { randomUUID } from 'node:crypto';
import { isRecordItem } from '../calculation.js';
import {
	changeItemType,
	changeItemUnit,
	createItem,
	createOptions,
	duplicateItem,
	moveItem,
	reversePoints,
} from '../itemEdits.js';

const YES_NO = ['No', 'Yes'];
const SEVERITY_ITEM = {
	key: 'pain',
	type: 'single',
	options: createOptions(['None', 'Mild', 'Severe']),
};

test('a new item repeats the options of the previous one', () => {
	expect(createItem(randomUUID(), SEVERITY_ITEM).options).toEqual(SEVERITY_ITEM.options);
});

test.each(['age', 'sex', 'weight', 'height', 'site', 'systolic'])(
	'the duplicate of %s is not linked to the record',
	(key) => {
		const items = duplicateItem([{ key, label: key }], 0, randomUUID());

		expect(items.map(isRecordItem)).toEqual([true, false]);
	},
);

test.each([
	[0, 2, ['b', 'c', 'a']],
	[2, 1, ['a', 'c', 'b']],
])('moves the item at index %i to index %i', (index, newIndex, expectedItems) => {
	expect(moveItem(['a', 'b', 'c'], index, newIndex)).toEqual(expectedItems);
});

test('an item that becomes yes or no has exactly those options', () => {
	expect(changeItemType(SEVERITY_ITEM, 'yesno', YES_NO).options).toEqual(createOptions(YES_NO));
});

test.each(['yesno', 'number'])('changing the type to %s and back restores the options', (type) => {
	const changedItem = changeItemType(SEVERITY_ITEM, type, YES_NO);

	expect(changeItemType(changedItem, 'single', YES_NO).options).toEqual(SEVERITY_ITEM.options);
});

test('changing the unit drops the conversions to the previous one', () => {
	const item = { unit: 'm', alternateUnits: [{ unit: 'ft', factor: 0.3048 }] };

	expect(changeItemUnit(item, 'km')).toEqual({ unit: 'km' });
});

test('reversing points skips an option that is not applicable', () => {
	const options = ['0', '1', '5', null].map((points) => ({ points }));

	expect(reversePoints(options).map(({ points }) => points)).toEqual(['5', '1', '0', null]);
});

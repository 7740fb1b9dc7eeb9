import { getResumeIndex, listCheckInItems } from '../checkInItems.js';

const AGE = { key: 'age', type: 'number', min: 18, required: true };
const PAIN = { key: 'pain', type: 'number', max: 10, required: true };
const SLEEP = { key: 'sleep', type: 'number', required: true };
const TEMPLATE = { items: [AGE, PAIN] };

describe('listCheckInItems', () => {
	test('leaves out an item that the record answers', () => {
		expect(listCheckInItems(TEMPLATE, { age: { answer: 67 } }, { age: 67 })).toEqual([PAIN]);
	});

	test('asks an item whose answer contradicts the record', () => {
		expect(listCheckInItems(TEMPLATE, { age: { answer: 67 } }, { age: 40 })).toEqual([AGE, PAIN]);
	});

	test('asks an item whose prefill is invalid', () => {
		expect(listCheckInItems(TEMPLATE, { age: { answer: 16 } }, { age: 16 })).toEqual([AGE, PAIN]);
	});
});

describe('getResumeIndex', () => {
	test.each([
		['the first unanswered item', { age: 67 }, 1],
		['an item with an invalid answer', { age: 67, pain: 11, sleep: 7 }, 1],
		['the last item when all are answered', { age: 67, pain: 1, sleep: 7 }, 2],
	])('returns %s', (_title, answers, expectedIndex) => {
		expect(getResumeIndex([AGE, PAIN, SLEEP], answers)).toBe(expectedIndex);
	});
});

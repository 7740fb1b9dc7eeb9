import { findIdentityMismatches, getPrefills } from '../getPrefills.js';

const template = {
	items: [
		{ key: 'age', type: 'number', unit: 'years' },
		{ key: 'sex', type: 'single' },
		{ key: 'weight', type: 'number', unit: 'kg' },
	],
};

const buildWeighing = (day, weight) => ({ date: `${day}T12:00:00.000Z`, answers: { weight } });

const getRecordPrefills = (overrides) =>
	getPrefills({
		template,
		patient: { birthDate: '1959-03-14', sex: 'm' },
		evaluations: [],
		getTemplate: () => template,
		day: '2027-01-08',
		...overrides,
	});

test.each([
	['2024-03-13', 64],
	['2024-03-14', 65],
])('prefills the age on %s as %i', (day, expected) => {
	expect(getRecordPrefills({ day }).age).toEqual({ answer: expected });
});

test.each([
	['f', { answer: 0 }],
	['m', { answer: 1 }],
	['other', undefined],
	['unknown', undefined],
])('prefills sex %s as %j', (sex, expected) => {
	expect(getRecordPrefills({ patient: { sex } }).sex).toEqual(expected);
});

test('prefills nothing from a patient stub', () => {
	expect(getRecordPrefills({ patient: { id: 'stub' } })).toEqual({});
});

test('does not prefill an age item that offers age groups', () => {
	const groupedTemplate = { items: [{ key: 'age', type: 'single' }] };

	expect(getRecordPrefills({ template: groupedTemplate })).toEqual({});
});

test('prefills the latest weight with its date', () => {
	const evaluations = [buildWeighing('2026-11-19', 72), buildWeighing('2026-07-02', 75)];

	expect(getRecordPrefills({ evaluations }).weight).toEqual({
		answer: 72,
		measuredAt: evaluations[0].date,
	});
});

test('ignores a weight measured after the day of the evaluation', () => {
	const evaluations = [buildWeighing('2026-07-02', 75), buildWeighing('2026-11-19', 72)];

	expect(getRecordPrefills({ evaluations, day: '2026-08-01' }).weight.answer).toBe(75);
});

test('keeps the first date of a weight that was carried over unchanged', () => {
	const evaluations = [buildWeighing('2026-07-02', 75), buildWeighing('2026-11-19', 75)];

	expect(getRecordPrefills({ evaluations }).weight.measuredAt).toBe(evaluations[0].date);
});

test('ignores a weight that its template stores in another unit', () => {
	const evaluations = [buildWeighing('2026-11-19', 160)];
	const getTemplate = () => ({ items: [{ key: 'weight', type: 'number', unit: 'lb' }] });

	expect(getRecordPrefills({ evaluations, getTemplate }).weight).toBeUndefined();
});

test('does not prefill an age item that is in months', () => {
	const infantTemplate = { items: [{ key: 'age', type: 'number', unit: 'months' }] };

	expect(getRecordPrefills({ template: infantTemplate })).toEqual({});
});

test('does not prefill the weight of an unscored form', () => {
	const evaluations = [buildWeighing('2026-11-19', 72)];

	const prefills = getRecordPrefills({ evaluations, template: { ...template, hasTotal: false } });

	expect(prefills.weight).toBeUndefined();
});

test.each([
	[{ age: 67, sex: 1 }, []],
	[{ age: 50, sex: 0 }, ['age', 'sex']],
	[{ weight: 80 }, []],
])('the answers %j contradict the record in %j', (answers, expected) => {
	const prefills = { age: { answer: 67 }, sex: { answer: 1 }, weight: { answer: 72 } };

	expect(findIdentityMismatches(prefills, answers)).toEqual(expected);
});

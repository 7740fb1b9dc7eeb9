import { formatAnswer } from '../formatAnswer.js';

const options = [
	{ label: 'Absent', points: 0 },
	{ label: 'Present', points: 1 },
];

test.each([
	['single', { options }, 0, 'Absent'],
	['yesno', { options }, false, 'Absent'],
	['yesno', { options }, true, 'Present'],
	['multi', { options }, [0, 1], 'Absent, Present'],
	['number', {}, 0, '0'],
	['number', { unit: '°C' }, 37.8, '37.8 °C'],
	['number', { unit: 'kg' }, 69.85322498, '69.8532 kg'],
	['number', {}, 1234567, '1234567'],
	['text', {}, 'Uses a cane', 'Uses a cane'],
])('formats a %s item %j with answer %j as %j', (type, fields, answer, expected) => {
	expect(formatAnswer({ type, ...fields }, answer)).toBe(expected);
});

test.each([
	['single', undefined],
	['number', null],
	['multi', []],
	['text', ''],
])('returns null for a %s item with answer %j', (type, answer) => {
	expect(formatAnswer({ type, options }, answer)).toBeNull();
});

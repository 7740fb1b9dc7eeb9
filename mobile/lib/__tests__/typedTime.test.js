import { parseTypedTime } from '../typedTime.js';

test.each([
	['0930', '09:30'],
	['930', '09:30'],
	['1415', '14:15'],
	['1:05', '01:05'],
	['9h30', '09:30'],
	['14.15', '14:15'],
	['14:159', '14:15'],
	['141', '14:1'],
	['14:', '14'],
	['1', '1'],
	['noon', ''],
])('the typed text %j becomes %j', (text, expectedValue) => {
	expect(parseTypedTime(text)).toBe(expectedValue);
});

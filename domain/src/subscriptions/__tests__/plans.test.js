import { getYearlySavingPercent } from '../plans.js';

test.each([
	[9.99, 99.99, 16],
	[10, 90, 25],
	[10, 120, 0],
	[10, 130, 0],
	[0, 99.99, 0],
])('%d a month against %d a year saves %d percent', (monthlyPrice, yearlyPrice, expected) => {
	expect(getYearlySavingPercent({ monthlyPrice, yearlyPrice })).toBe(expected);
});

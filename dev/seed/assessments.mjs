/**
 * Patient key, template id, and { days ago: answers in the order of the template's items }. An
 * answer is a number, an option's index, or 0 and 1 for no and yes.
 */
export const ASSESSMENT_HISTORIES = [
	['adeyemi', 'mmrc', { 300: [1], 180: [2], 47: [2], 14: [1] }],
	[
		'adeyemi',
		'roland-morris',
		{
			42: [0, 1, 1, 0, 0, 0, 0, 0, 0, 1, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0],
			14: [1, 1, 1, 1, 0, 1, 0, 0, 1, 1, 1, 0, 0, 1, 0, 1, 0, 1, 0, 0, 1, 0, 0, 0],
		},
	],
	['haddad', 'has-bled', { 120: [78, 0, 0, 0, 0, 0, 0, 0, 0] }],
	[
		'papadakis',
		'berg-balance',
		{
			260: [4, 4, 4, 4, 4, 4, 3, 3, 3, 3, 3, 3, 2, 2],
			80: [3, 4, 4, 3, 3, 3, 3, 3, 3, 3, 2, 2, 2, 1],
			6: [3, 3, 4, 3, 3, 3, 2, 2, 2, 2, 2, 1, 1, 1],
		},
	],
	['papadakis', 'katz-adl', { 170: [1, 1, 1, 1, 1, 1], 31: [0, 1, 1, 1, 1, 1] }],
	['petrov', 'audit-c', { 320: [1, 3, 1, 2], 24: [1, 2, 0, 1] }],
	[
		'rahman',
		'vital-signs',
		{ 186: [162, 98, 78], 130: [148, 92, 76], 74: [139, 86, 72], 4: [134, 82, 70] },
	],
	[
		'schmidt-anna',
		'das28-esr',
		{ 275: [9, 6, 42, 65], 184: [4, 2, 28, 40], 93: [2, 1, 18, 25], 2: [0, 0, 14, 15] },
	],
	['schmidt-karl', 'ipss', { 184: [3, 3, 2, 2, 4, 2, 3, 4], 2: [1, 2, 1, 1, 2, 1, 2, 2] }],
	['singh', 'has-bled', { 17: [69, 0, 0, 0, 0, 0, 0, 0, 0] }],
	['svoboda', 'pack-years', { 3: [15, 24] }],
	['thompson', 'gds-15', { 150: [1, 1, 0, 0, 1, 0, 1, 0, 1, 1, 1, 0, 1, 0, 0] }],
	['thompson', 'katz-adl', { 310: [0, 1, 1, 1, 1, 1], 150: [0, 0, 1, 1, 1, 1] }],
	['toth', 'ottawa-ankle', { 1: [1, 0, 0, 0, 0, 0, 0] }],
	['walsh', 'fagerstrom', { 95: [1, 0, 0, 1, 1, 0] }],
	['zhang', 'vital-signs', { 360: [136, 84, 74], 4: [128, 78, 72] }],
];

import { formatTypedDate, parseTypedDate } from '../typedDate';

test.each(['04031959', '04/03/1959', '4/3/1959', '4.3.1959', ' 1959-03-04 '])(
	'reads %j as 4 March 1959',
	(text) => {
		expect(parseTypedDate(text)).toBe('1959-03-04');
	},
);

test('inserts slashes into an incomplete date', () => {
	expect(parseTypedDate('04031')).toBe('04/03/1');
});

test('does not complete a two-digit year', () => {
	expect(parseTypedDate('04/03/59')).toBe('04/03/59');
});

test('shows a stored date with the day first', () => {
	expect(formatTypedDate('1959-03-04')).toBe('04/03/1959');
});

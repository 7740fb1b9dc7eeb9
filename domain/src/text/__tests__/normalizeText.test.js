import { normalizeText } from '../normalizeText.js';

test.each([
	['Hélène', 'helene'],
	['He\u0301le\u0300ne', 'helene'],
	['ŁUKASZ', 'lukasz'],
	['Søren', 'soren'],
	['Weiß', 'weiss'],
	['Lætitia', 'laetitia'],
	['Đặng', 'dang'],
	['İpek Yılmaz', 'ipek yilmaz'],
	['O’Brien', 'obrien'],
	["O'Brien", 'obrien'],
	['O´Brien', 'obrien'],
	['Νίκος', 'νικοσ'],
	['山田', '山田'],
	['  van \u00a0der\tBerg ', 'van der berg'],
	['PHQ-9', 'phq-9'],
])('normalizes %j to %j', (text, expected) => {
	expect(normalizeText(text)).toBe(expected);
});

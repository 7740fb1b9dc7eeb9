import { readdirSync, readFileSync } from 'node:fs';
import { i18n } from '@/lib/i18n';
import { en } from '@/locales/en';

const APP_DIRECTORIES = ['mobile/app', 'mobile/components', 'mobile/hooks', 'mobile/lib'];
// Any string that starts with a namespace, so that `t(isNew ? 'a.b' : 'a.c')` is covered too.
const KEY_PATTERN = new RegExp(`'((?:${Object.keys(en).join('|')})\\.[\\w.]+)'`, 'g');
const HTTP_CODE_PATTERN = /(?:new HttpError\(\s*\d+,|createUnauthorizedError\()\s*'(\w+)'/g;
const CHANGE_CODE_PATTERN = /new ChangeError\(\s*'(\w+)'/g;

function readSources(directory) {
	return readdirSync(directory, { recursive: true })
		.filter((path) => /\.jsx?$/.test(path) && !path.includes('__tests__'))
		.map((path) => readFileSync(`${directory}/${path}`, 'utf8'));
}

/** Returns the first group of each match of `pattern`, and throws if there is no match. */
function listSourceMatches(directories, pattern) {
	const source = directories.flatMap(readSources).join('\n');
	const matches = [...source.matchAll(pattern)].map(([, group]) => group);
	if (matches.length === 0) throw new Error(`pattern ${pattern} has no match in ${directories}`);
	return matches;
}

function hasText(key) {
	return i18n.exists(key, { count: 2 });
}

test('every literal translation key in the app has a text', () => {
	const keys = listSourceMatches(APP_DIRECTORIES, KEY_PATTERN);

	expect(keys.filter((key) => !hasText(key))).toEqual([]);
});

test('every HTTP error code of the server has a text', () => {
	const codes = listSourceMatches(['server/src'], HTTP_CODE_PATTERN);
	// A refused upload is shown under "Not sent", and a refused purchase on the Paywall.
	const prefixes = ['errors', 'sync.reasons', 'subscriptions.failures'];

	expect(codes.filter((code) => !prefixes.some((prefix) => hasText(`${prefix}.${code}`)))).toEqual(
		[],
	);
});

test('every code of a rejected change has a text', () => {
	const codes = listSourceMatches(['domain/src', 'server/src'], CHANGE_CODE_PATTERN);

	expect(codes.filter((code) => !hasText(`sync.reasons.${code}.title`))).toEqual([]);
});

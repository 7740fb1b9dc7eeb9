import { normalizeText } from '../text/normalizeText.js';

const SEPARATORS = /[\s\-–—_.,:;/()+&]+/;

function splitWords(text) {
	return normalizeText(text).split(SEPARATORS).filter(Boolean);
}

/** Returns `text` from each word onwards, without separators: "PHQ-9" gives "phq9" and "9". */
function listSuffixes(text = '') {
	const words = splitWords(text);
	return words.map((_word, index) => words.slice(index).join(''));
}

function matchesAllWords(suffixes, queryWords) {
	const matchesWord = (word) => suffixes.some((suffix) => suffix.startsWith(word));
	return queryWords.every(matchesWord) || matchesWord(queryWords.join(''));
}

/** Returns 0 for the best kind of match, higher numbers for weaker ones, and -1 for none. */
function getMatchRank(entry, queryWords) {
	return [
		entry.abbreviationSuffixes[0] === queryWords.join(''),
		matchesAllWords(entry.abbreviationSuffixes, queryWords),
		matchesAllWords(entry.nameSuffixes, queryWords),
		matchesAllWords(entry.allSuffixes, queryWords),
	].indexOf(true);
}

/** Normalises the searchable text once, so that a keystroke only compares prefixes. */
export function buildSearchIndex(templates) {
	return templates.map((template) => {
		const abbreviationSuffixes = listSuffixes(template.abbreviation);
		const nameSuffixes = [...abbreviationSuffixes, ...listSuffixes(template.title)];
		const topics = [...(template.keywords ?? []), template.specialty];
		const allSuffixes = [...nameSuffixes, ...topics.flatMap((topic) => listSuffixes(topic))];
		return { template, abbreviationSuffixes, nameSuffixes, allSuffixes };
	});
}

/**
 * Returns the templates that match every word of `query`: by abbreviation first, then by title,
 * then by keyword or specialty. Among equal matches, recommended templates come first.
 */
export function searchTemplates(searchIndex, query) {
	const queryWords = splitWords(query);
	return searchIndex
		.map((entry) => ({ template: entry.template, rank: getMatchRank(entry, queryWords) }))
		.filter(({ rank }) => rank >= 0)
		.sort(
			(first, second) =>
				first.rank - second.rank || second.template.recommended - first.template.recommended,
		)
		.map(({ template }) => template);
}

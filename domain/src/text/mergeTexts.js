import { alignTokens } from './alignTokens.js';

const SENTENCE_START_PATTERN = /(?=\S)(?<=[.!?]\s+|\n\s*)/;

const splitSentences = (text) => (text.trim() ? text.split(SENTENCE_START_PATTERN) : []);

function appendText(text, addition) {
	const lastCharacter = text.slice(-1);
	if (lastCharacter.trim() === '') return text + addition;
	return text + ('.!?'.includes(lastCharacter) ? ' ' : '\n') + addition;
}

/**
 * Returns a text with every sentence and line of both texts, and those in common once. Sentences
 * are never combined, since mixing their words could state something that nobody wrote.
 */
export function mergeTexts(firstText, secondText) {
	return alignTokens(splitSentences(firstText), splitSentences(secondText))
		.map((run) => (run.firstText.length > run.secondText.length ? run.firstText : run.secondText))
		.reduce(appendText, '');
}

import { diffArrays } from 'diff';

/** The cost of a diff grows with the square of this number of differing tokens. */
const MAX_EDIT_LENGTH = 500;

const trimToken = (token) => token.trim();

/**
 * Returns the runs of two token arrays in order, each `{ firstText, secondText, isChanged }`.
 * A changed run is empty on one side. Whitespace around a token is kept but not compared.
 * Above MAX_EDIT_LENGTH, each array is one changed run.
 */
export function alignTokens(firstTokens, secondTokens) {
	const changes = diffArrays(firstTokens.map(trimToken), secondTokens.map(trimToken), {
		maxEditLength: MAX_EDIT_LENGTH,
	}) ?? [
		{ removed: true, count: firstTokens.length },
		{ added: true, count: secondTokens.length },
	];
	const firstRemainder = [...firstTokens];
	const secondRemainder = [...secondTokens];
	return changes.map(({ added, removed, count }) => ({
		firstText: added ? '' : firstRemainder.splice(0, count).join(''),
		secondText: removed ? '' : secondRemainder.splice(0, count).join(''),
		isChanged: Boolean(added || removed),
	}));
}

import getEditDistance from 'damerau-levenshtein';
import { getDrugIndex } from './drugIndex.js';

const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
// "April" ends like ramipril, and is no drug.
const MIN_LENGTH_BEFORE_SUFFIX = 3;

/** A brand allows one edit at most, because many are two edits from an everyday word. */
function getMaxEditCount(key, listedKey) {
	const isLong = Math.min(key.length, listedKey.length) >= MIN_LENGTH_FOR_TWO_EDITS;
	if (isLong && getDrugIndex().genericKeys.has(listedKey)) return 2;
	return listedKey.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

function findKeysAtDistance(key, editCount) {
	const listedKeys = getDrugIndex().keysByInitial[key[0]] ?? [];
	return listedKeys.filter(
		(listedKey) =>
			Math.abs(listedKey.length - key.length) <= editCount &&
			editCount <= getMaxEditCount(key, listedKey) &&
			getEditDistance(key, listedKey).steps === editCount,
	);
}

/**
 * Returns what the unlisted name `key` probably means: the substances of the nearest listed names,
 * or else the class that its suffix indicates, as "-cillin" does a penicillin.
 */
export function guessSubstances(key) {
	const { substancesByKey, classSuffixes, lookalikeKeys } = getDrugIndex();
	if (lookalikeKeys.has(key)) return [];
	for (const editCount of [1, 2]) {
		const nearestKeys = findKeysAtDistance(key, editCount);
		if (nearestKeys.length > 0) {
			return nearestKeys.flatMap((nearestKey) => substancesByKey.get(nearestKey));
		}
	}
	return classSuffixes
		.filter(({ suffix }) => key.slice(MIN_LENGTH_BEFORE_SUFFIX).endsWith(suffix))
		.map(({ className }) => className);
}

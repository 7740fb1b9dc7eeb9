import { roundDecimal } from '../scoring/roundDecimal.js';
import { MAX_DECIMAL_PLACES } from '../scoring/scales.js';

const OUTCOMES = {
	higherIsWorse: { up: 'worse', down: 'better' },
	higherIsBetter: { up: 'better', down: 'worse' },
};

function getDirection(difference) {
	if (difference === 0) return 'same';
	return difference > 0 ? 'up' : 'down';
}

/**
 * Returns `{ amount, direction, outcome }`, or null when either value is missing.
 * `amount` is unsigned, `direction` is 'up', 'down' or 'same', and `outcome` is 'better', 'worse'
 * or null when there is no change or `scoreDirection` is neutral.
 */
export function getScoreChange(previousValue, currentValue, scoreDirection) {
	if (!Number.isFinite(previousValue) || !Number.isFinite(currentValue)) return null;

	const difference = roundDecimal(currentValue - previousValue, MAX_DECIMAL_PLACES);
	const direction = getDirection(difference);
	return {
		amount: Math.abs(difference),
		direction,
		outcome: OUTCOMES[scoreDirection]?.[direction] ?? null,
	};
}

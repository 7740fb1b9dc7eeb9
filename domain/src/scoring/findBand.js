/** Returns the first of `bands` that contains `total`. Limits are inclusive, and null is open. */
export function findBand(bands, total) {
	return bands.find(({ from, to }) => (from ?? -Infinity) <= total && total <= (to ?? Infinity));
}

/**
 * Returns `[{ band, start, end }]`, lowest first, with infinite limits for open ends.
 * Bands one rounding step apart (0–4, 5–9) meet at the upper band's `from`; a wider gap stays empty.
 */
export function getBandIntervals({ bands, decimalPlaces }) {
	const maxAdjacentGap = 1.5 * 10 ** -(decimalPlaces ?? 0);
	const intervals = bands
		.map((band) => ({ band, start: band.from ?? -Infinity, end: band.to ?? Infinity }))
		.sort((first, second) => first.start - second.start);

	return intervals.map((interval, index) => {
		const next = intervals[index + 1];
		const isAdjacent = next !== undefined && next.start - interval.end < maxAdjacentGap;
		return isAdjacent ? { ...interval, end: next.start } : interval;
	});
}

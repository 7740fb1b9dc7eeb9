/** Returns a linear function from `domain` to `range`. A zero-length domain maps to the centre. */
export function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
	return (value) => {
		const ratio =
			domainEnd === domainStart ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
		return rangeStart + ratio * (rangeEnd - rangeStart);
	};
}

/** Returns the x coordinate of each of `points` (oldest first), proportional to elapsed time. */
export function getTimePositions(points, range) {
	const times = points.map((point) => Date.parse(point.date));
	// Points that all share one instant have no time axis, so they are spaced by index.
	const offsets = times[0] === times.at(-1) ? times.map((_, index) => index) : times;
	return offsets.map(createScale([offsets[0], offsets.at(-1)], range));
}

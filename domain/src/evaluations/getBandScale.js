import { findBand } from '../scoring/findBand.js';

const CENTRE = 0.5;

/**
 * Returns one segment per band, lowest first. The segment that contains `total` has a
 * `markerPosition` from 0 to 1; an open-ended band is bounded by `range` where there is one.
 */
export function getBandScale({ bands, total, range }) {
	const currentBand = findBand(bands, total);
	return [...bands]
		.sort((first, second) => (first.from ?? -Infinity) - (second.from ?? -Infinity))
		.map((band) => ({
			band,
			markerPosition: band === currentBand ? getMarkerPosition(band, total, range) : null,
		}));
}

function getMarkerPosition(band, total, range) {
	const from = band.from ?? range?.min;
	const to = band.to ?? range?.max;
	return to > from ? (total - from) / (to - from) : CENTRE;
}

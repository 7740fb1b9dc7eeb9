import { getScoreChange } from '../evaluations/getScoreChange.js';

/** Another template version may have other items or points, so its totals are not subtracted. */
function listComparablePoints({ points }) {
	const { versionNumber } = points.at(-1);
	return points.slice(0, -1).filter((point) => point.versionNumber === versionNumber);
}

function getChangeFrom(basePoint, { points, scoreDirection }) {
	if (!basePoint) return null;
	return {
		change: getScoreChange(basePoint.value, points.at(-1).value, scoreDirection),
		since: basePoint.date,
	};
}

/** Returns `{ change, since }` from the previous comparable point to the latest, or null. */
export function getLatestChange(series) {
	return getChangeFrom(listComparablePoints(series).at(-1), series);
}

/** Returns `{ change, since }` from the first comparable point to the latest, or null. */
export function getOverallChange(series) {
	return getChangeFrom(listComparablePoints(series)[0], series);
}

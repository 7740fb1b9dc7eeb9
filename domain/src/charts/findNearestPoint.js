/** Returns the element of `points` closest to `{ x, y }`; the latest one when several coincide. */
export function findNearestPoint(points, { x, y }) {
	const getDistance = (point) => Math.hypot(point.x - x, point.y - y);
	return points.reduce((nearest, point) =>
		getDistance(point) <= getDistance(nearest) ? point : nearest,
	);
}

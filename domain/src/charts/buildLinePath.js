/** Returns the SVG path data of straight segments through `points`. */
export function buildLinePath(points) {
	return points
		.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
		.join(' ');
}

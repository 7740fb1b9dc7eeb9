// A transform `{ x, y, scale }` scales a view of `size` about its centre, then moves it.
// These functions run on the UI thread, hence the 'worklet' directives.

const MAX_SCALE = 6;

export const IDENTITY_TRANSFORM = { x: 0, y: 0, scale: 1 };

/** Moves by `offset`, but never so far that an edge of the view comes inside its frame. */
export function panTransform({ x, y, scale }, offset, size) {
	'worklet';
	const maxX = (size.width * (scale - 1)) / 2;
	const maxY = (size.height * (scale - 1)) / 2;
	return {
		x: Math.min(maxX, Math.max(-maxX, x + offset.x)),
		y: Math.min(maxY, Math.max(-maxY, y + offset.y)),
		scale,
	};
}

/** Multiplies the scale by `factor`, and keeps what is under `point` of the frame where it is. */
export function zoomTransform({ x, y, scale }, factor, point, size) {
	'worklet';
	const newScale = Math.min(MAX_SCALE, Math.max(1, scale * factor));
	const growth = newScale / scale - 1;
	const offset = {
		x: (size.width / 2 + x - point.x) * growth,
		y: (size.height / 2 + y - point.y) * growth,
	};
	return panTransform({ x, y, scale: newScale }, offset, size);
}

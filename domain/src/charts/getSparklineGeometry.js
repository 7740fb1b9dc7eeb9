import { buildLinePath } from './buildLinePath.js';
import { createScale, getTimePositions } from './createScale.js';

const INSET = 5;
// Keeps a one-point change on a 27-point scale from filling the whole height.
const MIN_SHARE_OF_RANGE = 0.3;

/** Returns `{ linePath, lastPoint }` for a small curve of `series` with no axes. */
export function getSparklineGeometry({ points, range }, { width, height }) {
	const values = points.map((point) => point.value);
	const minValue = Math.min(...values);
	const maxValue = Math.max(...values);
	const middle = (minValue + maxValue) / 2;
	const referenceSpan = range ? range.max - range.min : Math.abs(middle);
	const span = Math.max(maxValue - minValue, referenceSpan * MIN_SHARE_OF_RANGE);

	const getY = createScale([middle - span / 2, middle + span / 2], [height - INSET, INSET]);
	const positions = getTimePositions(points, [INSET, width - INSET]).map((x, index) => ({
		x,
		y: getY(values[index]),
	}));
	return { linePath: buildLinePath(positions), lastPoint: positions.at(-1) };
}

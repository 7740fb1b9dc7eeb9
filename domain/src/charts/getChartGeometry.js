import { buildLinePath } from './buildLinePath.js';
import { createScale, getTimePositions } from './createScale.js';
import { getBandIntervals } from './getBandIntervals.js';
import { createLabel, estimateTextWidth, selectLabels } from './labels.js';
import {
	layOutBandLabels,
	layOutDateLabels,
	layOutValueLabels,
	layOutVersionLabels,
} from './layOutLabels.js';
import { getTickValues, getValueDomain } from './valueAxis.js';

const AXIS_GAP = 6;
const FIRST_POINT_INSET = 44;
const LAST_POINT_INSET = 22;
const POINT_RADIUS = 4;
const DENSE_POINT_RADIUS = 2;
const DENSE_POINT_SPACING = 8;

function getBandAreas(intervals, [min, max], getY) {
	return intervals
		.map(({ band, start, end }) => {
			const y = getY(Math.min(end, max));
			return { band, y, height: getY(Math.max(start, min)) - y };
		})
		.filter((area) => area.height > 0);
}

function getVersionMarkers(points) {
	return points.slice(1).flatMap(({ x, versionNumber }, previousIndex) => {
		const previous = points[previousIndex];
		return versionNumber === previous.versionNumber
			? []
			: [{ x: (previous.x + x) / 2, versionNumber }];
	});
}

function getPointBox({ x, y }, radius) {
	return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}

function getBoxes(labels) {
	return labels.map((label) => label.box);
}

/** Lays out the labels inside the plot. Values take precedence over versions, and versions over bands. */
function layOutPlotLabels({ plot, points, pointRadius, bandAreas, versionMarkers }, options) {
	const { fontSize, formatValue, formatVersion } = options;
	const pointBoxes = points.map((point) => getPointBox(point, pointRadius));
	const valueLabels = layOutValueLabels(points, {
		plot,
		fontSize: fontSize + 1,
		formatValue,
		obstacles: pointBoxes,
	});
	const versionLabels = layOutVersionLabels(versionMarkers, {
		plot,
		fontSize,
		formatVersion,
		obstacles: [...pointBoxes, ...getBoxes(valueLabels)],
	});
	const bandLabels = layOutBandLabels(bandAreas, {
		points,
		plot,
		fontSize,
		obstacles: [...pointBoxes, ...getBoxes([...valueLabels, ...versionLabels])],
	});
	return { valueLabels, versionLabels, bandLabels };
}

/**
 * Returns the coordinates of everything in a chart of `series`, for any SVG renderer.
 * `options` is `{ width, height, fontSize, formatValue, formatDate, formatVersion }`.
 * No two labels overlap and none covers a point: a label with no free position is left out.
 */
export function getChartGeometry(series, options) {
	const { width, height, fontSize, formatDate } = options;
	const intervals = getBandIntervals(series);
	const domain = getValueDomain(series, intervals);
	const tickValues = getTickValues(domain, intervals);

	const tickWidths = tickValues.map((value) => estimateTextWidth(String(value), fontSize));
	const plot = {
		left: Math.ceil(Math.max(...tickWidths)) + AXIS_GAP,
		top: fontSize / 2,
		right: width,
		bottom: height - fontSize * 1.5 - AXIS_GAP,
	};
	const getY = createScale(domain, [plot.bottom, plot.top]);
	const xPositions = getTimePositions(series.points, [
		plot.left + FIRST_POINT_INSET,
		plot.right - LAST_POINT_INSET,
	]);
	const points = series.points.map((point, index) => ({
		...point,
		x: xPositions[index],
		y: getY(point.value),
	}));
	const isDense = (plot.right - plot.left) / points.length < DENSE_POINT_SPACING;

	const shapes = {
		plot,
		points,
		pointRadius: isDense ? DENSE_POINT_RADIUS : POINT_RADIUS,
		linePath: buildLinePath(points),
		bandAreas: getBandAreas(intervals, domain, getY),
		gridLines: tickValues.map((value) => ({ value, y: getY(value) })),
		versionMarkers: getVersionMarkers(points),
	};
	const tickLabels = selectLabels(
		shapes.gridLines.map(({ value, y }) => [
			createLabel({
				text: String(value),
				x: plot.left - AXIS_GAP,
				y: y + fontSize / 3,
				anchor: 'end',
				fontSize,
			}),
		]),
	);
	const dateLabels = layOutDateLabels(points, {
		width,
		y: height - fontSize / 3,
		fontSize,
		formatDate,
	});
	return { width, height, ...shapes, tickLabels, dateLabels, ...layOutPlotLabels(shapes, options) };
}

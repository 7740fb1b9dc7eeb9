import { createScale } from './createScale.js';
import { createCenteredLabel, createLabel, selectLabels, truncateText } from './labels.js';

const LABEL_INSET = 6;
const VALUE_LABEL_OFFSET = 10;
const DATE_LABEL_GAP = 8;
const VALUE_LABEL_GAP = 1.5;
const MAX_FULLY_LABELLED_POINT_COUNT = 16;

function doesSegmentCrossBox(start, end, box) {
	if (end.x < box.left || start.x > box.right) return false;
	const getY = createScale([start.x, end.x], [start.y, end.y]);
	const entryY = start.x >= box.left ? start.y : getY(box.left);
	const exitY = end.x <= box.right ? end.y : getY(box.right);
	return Math.min(entryY, exitY) <= box.bottom && Math.max(entryY, exitY) >= box.top;
}

/** Moves the alternatives that the curve passes through to the end. */
function sortByCurveClearance(alternatives, points) {
	const isCrossed = ({ box }) =>
		points.slice(1).some((point, index) => doesSegmentCrossBox(points[index], point, box));
	return [...alternatives.filter((label) => !isCrossed(label)), ...alternatives.filter(isCrossed)];
}

/** Labels each point above or below it. A dense curve labels only its ends and extremes. */
export function layOutValueLabels(points, { plot, fontSize, formatValue, obstacles }) {
	const byValue = [...points].sort((first, second) => first.value - second.value);
	const keyPoints = [points.at(-1), points[0], byValue.at(-1), byValue[0]];
	const otherPoints = points.length <= MAX_FULLY_LABELLED_POINT_COUNT ? points : [];

	const alternativeLists = [...new Set([...keyPoints, ...otherPoints])].map((point) => {
		const text = formatValue(point.value);
		const alternatives = [
			point.y - VALUE_LABEL_OFFSET,
			point.y + VALUE_LABEL_OFFSET + fontSize * 0.7,
		]
			.map((y) => createCenteredLabel({ text, x: point.x, y, fontSize }, plot))
			.filter(({ box }) => box.top >= 0 && box.bottom <= plot.bottom);
		return sortByCurveClearance(alternatives, points);
	});
	return selectLabels(alternativeLists, { obstacles, gap: VALUE_LABEL_GAP });
}

/** Labels the time axis under the points: the last, the first, then any other distinct date that fits. */
export function layOutDateLabels(points, { width, y, fontSize, formatDate }) {
	const labels = [points.at(-1), ...points].map(({ date, x }) =>
		createCenteredLabel({ text: formatDate(date), x, y, fontSize }, { left: 0, right: width }),
	);
	const distinctLabels = labels.filter(
		(label, index) => labels.findIndex(({ text }) => text === label.text) === index,
	);
	return selectLabels(
		distinctLabels.map((label) => [label]),
		{ gap: DATE_LABEL_GAP },
	).sort((first, second) => first.x - second.x);
}

/** Labels each band area that is tall enough, in its first free corner. */
export function layOutBandLabels(bandAreas, { points, plot, fontSize, obstacles }) {
	const maxWidth = plot.right - plot.left - 2 * LABEL_INSET;
	const alternativeLists = bandAreas
		.filter((area) => area.height > fontSize)
		.map((area) => {
			const text = truncateText(area.band.label, fontSize, maxWidth);
			const padding = Math.min(LABEL_INSET - 1, (area.height - fontSize) / 2);
			const topBaseline = area.y + padding + fontSize * 0.85;
			const bottomBaseline = area.y + area.height - padding - fontSize * 0.15;
			const corners = [topBaseline, bottomBaseline].flatMap((y) => [
				createLabel({ text, x: plot.left + LABEL_INSET, y, anchor: 'start', fontSize }),
				createLabel({ text, x: plot.right - LABEL_INSET, y, anchor: 'end', fontSize }),
			]);
			return sortByCurveClearance(corners, points);
		});
	return selectLabels(alternativeLists, { obstacles, gap: 0 });
}

/** Labels each version marker beside its line, at the top or the bottom of the plot. */
export function layOutVersionLabels(versionMarkers, { plot, fontSize, formatVersion, obstacles }) {
	const alternativeLists = versionMarkers.map(({ x, versionNumber }) =>
		[plot.top + fontSize + 3, plot.bottom - LABEL_INSET].map((y) =>
			createLabel({ text: formatVersion(versionNumber), x: x + 3, y, anchor: 'start', fontSize }),
		),
	);
	return selectLabels(alternativeLists, { obstacles });
}

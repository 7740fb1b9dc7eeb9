import { measureText } from '../text/measureText.js';

// At small sizes, the system font of iOS is wider than the fonts of `measureText`.
const SYSTEM_FONT_SCALE = 1.09;
const CAP_HEIGHT = 0.8;
const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };

export function estimateTextWidth(text, fontSize) {
	return measureText(text, { fontSize }) * SYSTEM_FONT_SCALE;
}

/** Shortens `text` with an ellipsis until it fits `maxWidth`. */
export function truncateText(text, fontSize, maxWidth) {
	const characters = [...text];
	let result = text;
	while (characters.length > 0 && estimateTextWidth(result, fontSize) > maxWidth) {
		characters.pop();
		result = `${characters.join('').trimEnd()}…`;
	}
	return result;
}

/** Returns the attributes of an SVG text (`y` is the baseline) with its bounding `box`. */
export function createLabel({ text, x, y, anchor, fontSize }) {
	const width = estimateTextWidth(text, fontSize);
	const left = x - width * ANCHOR_OFFSETS[anchor];
	const top = y - fontSize * CAP_HEIGHT;
	const box = { left, top, right: left + width, bottom: top + fontSize };
	return { text, x, y, anchor, fontSize, box };
}

/** Returns a label centred on `x`, shifted as needed to stay between `bounds.left` and `bounds.right`. */
export function createCenteredLabel({ text, x, y, fontSize }, bounds) {
	const halfWidth = estimateTextWidth(text, fontSize) / 2;
	const clampedX = Math.min(Math.max(x, bounds.left + halfWidth), bounds.right - halfWidth);
	return createLabel({ text, x: clampedX, y, anchor: 'middle', fontSize });
}

export function overlapsAnyBox(box, otherBoxes, gap = 0) {
	return otherBoxes.some(
		(other) =>
			box.left < other.right + gap &&
			other.left < box.right + gap &&
			box.top < other.bottom + gap &&
			other.top < box.bottom + gap,
	);
}

/**
 * Takes one list of alternative positions per label, most important label first. Returns the first
 * alternative of each that clears `obstacles` and the labels before it; a label with none is dropped.
 */
export function selectLabels(alternativeLists, { obstacles = [], gap = 1 } = {}) {
	const occupiedBoxes = [...obstacles];
	const labels = [];
	for (const alternatives of alternativeLists) {
		const label = alternatives.find(({ box }) => !overlapsAnyBox(box, occupiedBoxes, gap));
		if (label) {
			labels.push(label);
			occupiedBoxes.push(label.box);
		}
	}
	return labels;
}

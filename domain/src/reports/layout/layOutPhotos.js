import chunk from 'lodash/chunk.js';
import { addSpaceBefore, joinColumns } from './blocks.js';
import { layOutText } from './layOutText.js';
import { CONTENT_WIDTH, TEXT_STYLES } from './styles.js';
import { drawElement } from './svg.js';

const GAP = 13;
const COLUMN_COUNT = 2;
const FRAME_WIDTH = (CONTENT_WIDTH - GAP) / COLUMN_COUNT;
const FRAME = { width: FRAME_WIDTH, height: FRAME_WIDTH };

/** SVG scales an image to fit its frame and never crops it. */
function layOutPhoto({ mime, base64, title, caption }) {
	const background = drawElement('rect', { ...FRAME, class: 'fill-card' });
	const image = drawElement('image', { ...FRAME, href: `data:${mime};base64,${base64}` });
	return [
		{ height: FRAME.height, markup: background + image },
		...addSpaceBefore(4, layOutText(title, TEXT_STYLES.cell, FRAME)),
		...layOutText(caption, TEXT_STYLES.caption, FRAME),
	];
}

export function layOutPhotos({ photos }) {
	return chunk(photos, COLUMN_COUNT).map((rowPhotos) => ({
		...joinColumns(
			rowPhotos.map((photo, index) => ({
				x: index * (FRAME_WIDTH + GAP),
				blocks: layOutPhoto(photo),
			})),
		),
		spaceBefore: GAP,
	}));
}

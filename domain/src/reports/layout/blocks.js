import sum from 'lodash/sum.js';
import { drawElement, translateMarkup } from './svg.js';

// A block is a part of a page that is never cut: `{ height, markup }`, drawn from the origin.
// It may also have `spaceBefore`, `keepsWithNext`, and `continuation`: the blocks to repeat above
// it when it starts a page.

/** Returns the height of `blocks` in a stack, without the space before the first. */
export function getStackHeight(blocks) {
	return sum(blocks.map(({ height, spaceBefore = 0 }, index) => height + (index && spaceBefore)));
}

/** Returns one block with `blocks` from top to bottom. */
export function stackBlocks(blocks) {
	let height = 0;
	let markup = '';
	for (const [index, block] of blocks.entries()) {
		if (index > 0) height += block.spaceBefore ?? 0;
		markup += translateMarkup(block.markup, 0, height);
		height += block.height;
	}
	return { height, markup };
}

/** Returns one block with each of `columns`, `{ x, y?, blocks }`, stacked at its position. */
export function joinColumns(columns) {
	const stacks = columns.map(({ x, y = 0, blocks }) => ({ x, y, ...stackBlocks(blocks) }));
	return {
		height: Math.max(...stacks.map(({ y, height }) => y + height)),
		markup: stacks.map(({ x, y, markup }) => translateMarkup(markup, x, y)).join(''),
	};
}

/** Returns one block with `blocks` on a rounded rectangle. */
export function createPanel(blocks, { width, color, paddingX, paddingY }) {
	const content = stackBlocks(blocks);
	const height = content.height + 2 * paddingY;
	const background = drawElement('rect', { width, height, rx: 5, class: `fill-${color}` });
	return { height, markup: background + translateMarkup(content.markup, paddingX, paddingY) };
}

export function createRule({ width, height = 0.5, color = 'border', spaceBefore }) {
	const markup = drawElement('rect', { width, height, class: `fill-${color}` });
	return { height, markup, spaceBefore };
}

export function addSpaceBefore(spaceBefore, blocks) {
	return blocks.map((block, index) => (index === 0 ? { ...block, spaceBefore } : block));
}

export function keepWithNext(blocks) {
	return blocks.map((block) => ({ ...block, keepsWithNext: true }));
}

/** Allows no page break within the first `count` or the last `count` of `blocks`. */
export function keepEndsTogether(blocks, count) {
	const isNearEnd = (index) => index < count - 1 || index >= blocks.length - count;
	return blocks.map((block, index) => ({
		...block,
		keepsWithNext: index < blocks.length - 1 && isNearEnd(index),
	}));
}

export function keepTogether(blocks) {
	return keepEndsTogether(blocks, blocks.length);
}

export function keepLastWithNext(blocks) {
	return [...blocks.slice(0, -1), ...keepWithNext(blocks.slice(-1))];
}

/** Repeats `continuation` above any of `blocks` that starts a page. */
export function addContinuation(continuation, blocks) {
	return blocks.map((block) => ({
		...block,
		continuation: [...continuation, ...(block.continuation ?? [])],
	}));
}

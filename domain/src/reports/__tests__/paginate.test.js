import { paginate } from '../layout/paginate.js';

const PAGE_HEIGHT = 100;

const buildBlock = (markup, height, fields) => ({ markup, height, ...fields });

function listPageContents(blocks) {
	return paginate(blocks, PAGE_HEIGHT).map((page) => page.map(({ markup }) => markup).join(' '));
}

test('moves a block that does not fit, whole, to the next page', () => {
	const blocks = [buildBlock('text', 50), buildBlock('chart', 50, { spaceBefore: 1 })];

	expect(listPageContents(blocks)).toEqual(['text', 'chart']);
});

test('moves a heading with the block that follows it', () => {
	const heading = buildBlock('heading', 10, { keepsWithNext: true });
	const blocks = [buildBlock('text', 80), heading, buildBlock('chart', 50)];

	expect(listPageContents(blocks)).toEqual(['text', 'heading chart']);
});

test('repeats a continuation only above a block that starts a page', () => {
	const continuation = [buildBlock('header', 10)];
	const rows = ['one', 'two', 'three'].map((markup) => buildBlock(markup, 40, { continuation }));

	expect(listPageContents(rows)).toEqual(['one two', 'header three']);
});

test('divides kept blocks that are together taller than a page', () => {
	const blocks = [buildBlock('one', 60, { keepsWithNext: true }), buildBlock('two', 60)];

	expect(listPageContents(blocks)).toEqual(['one', 'two']);
});

test('throws rather than clip a block that is taller than a page', () => {
	expect(() => paginate([buildBlock('chart', 101)], PAGE_HEIGHT)).toThrow('exceeds pageHeight');
});

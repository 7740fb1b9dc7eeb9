import { IDENTITY_TRANSFORM, panTransform, zoomTransform } from '../zoomTransform.js';

const SIZE = { width: 400, height: 600 };

test('zooming in on a corner keeps that corner in the frame', () => {
	const transform = zoomTransform(IDENTITY_TRANSFORM, 2, { x: 0, y: 0 }, SIZE);

	expect(transform).toEqual({ x: 200, y: 300, scale: 2 });
});

test('zooming out past the original size shows the whole image, centred', () => {
	const transform = zoomTransform({ x: 200, y: 300, scale: 2 }, 0.1, { x: 90, y: 90 }, SIZE);

	expect(transform).toEqual(IDENTITY_TRANSFORM);
});

test('a drag stops at the edge of the image', () => {
	const transform = panTransform({ x: 0, y: 0, scale: 2 }, { x: -999, y: 50 }, SIZE);

	expect(transform).toEqual({ x: -200, y: 50, scale: 2 });
});

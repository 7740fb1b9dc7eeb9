import { MAX_ATTACHMENT_BYTES } from '../../schemas/attachment.js';
import { buildFileName, getTitleFromFileName } from '../fileNames.js';
import { getFileErrorCode } from '../getFileErrorCode.js';
import { MAX_IMAGE_SIDE, fitImageSize } from '../imageSizes.js';
import { selectPhotoPair } from '../selectPhotoPair.js';

test.each([
	['application/pdf', MAX_ATTACHMENT_BYTES, null],
	['application/pdf', MAX_ATTACHMENT_BYTES + 1, 'payload_too_large'],
	['image/heic', 100, null],
	['image/svg+xml', 100, 'unsupported_media_type'],
	['constructor', 100, 'unsupported_media_type'],
	[undefined, 100, 'unsupported_media_type'],
])('a file of type %s and %d bytes has the error code %s', (mime, sizeBytes, expected) => {
	expect(getFileErrorCode({ mime, sizeBytes })).toBe(expected);
});

test.each([
	[3024, 4032, { width: 1875, height: 2500 }],
	[4032, 3024, { width: 2500, height: 1875 }],
	[800, 600, { width: 800, height: 600 }],
	[20_000, 1, { width: 2500, height: 1 }],
])('an image of %d x %d is stored as %j', (width, height, expected) => {
	expect(fitImageSize({ width, height }, MAX_IMAGE_SIDE)).toEqual(expected);
});

test.each([
	['Échographie 12/03', 'Échographie 12 03.pdf'],
	['../../Documents/key', 'Documents key.pdf'],
	['50% #2\n"left"', '50 2 left.pdf'],
	['Knee [left]', 'Knee left.pdf'],
	['...', 'Curvalis.pdf'],
	['🦶'.repeat(100), `${'🦶'.repeat(60)}.pdf`],
])('the title %j is shared as %j', (title, expected) => {
	expect(buildFileName(title, 'pdf')).toBe(expected);
});

test.each([
	['Discharge_letter.PDF', 'Discharge letter'],
	['Bloods 12.03.2026', 'Bloods 12.03.2026'],
])('the file name %j suggests the title %j', (fileName, expected) => {
	expect(getTitleFromFileName(fileName)).toBe(expected);
});

describe('selectPhotoPair', () => {
	const photos = [
		{ id: 4, title: 'Heel' },
		{ id: 3, title: 'Elbow' },
		{ id: 2, title: 'Heel' },
		{ id: 1, title: 'Heel' },
	];
	const selectIds = (photoId) => selectPhotoPair(photos, photoId).map(({ id }) => id);

	test('pairs the latest photo with the previous one of the same title by default', () => {
		expect(selectIds(undefined)).toEqual([2, 4]);
	});

	test('pairs the oldest photo with the next one', () => {
		expect(selectIds(1)).toEqual([1, 2]);
	});

	test('pairs a photo with a unique title with the previous photo', () => {
		expect(selectIds(3)).toEqual([2, 3]);
	});
});

import { createCanvas } from '@napi-rs/canvas';

/** The value of the GPSLatitude tag: 48/1 degrees, 51/1 minutes, 24/1 seconds. */
export const LATITUDE_BYTES = Buffer.from(
	'000000300000000100000033000000010000001800000001',
	'hex',
);

/** Each tag is its id, type, count and value or offset, in big-endian order. */
function buildExifSegment(orientation) {
	const hexFields = [
		'ffe1 0064', // APP1 marker and length
		'457869660000', // "Exif"
		'4d4d 002a 00000008', // TIFF header
		'0002',
		`0112 0003 00000001 000${orientation}0000`, // Orientation
		'8825 0004 00000001 00000026', // Offset of the GPS directory
		'00000000',
		'0002',
		'0001 0002 00000002 4e000000', // GPSLatitudeRef
		'0002 0005 00000003 00000044', // GPSLatitude
		'00000000',
	];
	return Buffer.concat([
		Buffer.from(hexFields.join('').replaceAll(' ', ''), 'hex'),
		LATITUDE_BYTES,
	]);
}

/** Returns a JPEG with a location and an EXIF `orientation`. Its top left quarter is red. */
export function buildExifJpeg({ width, height, orientation }) {
	const canvas = createCanvas(width, height);
	const context = canvas.getContext('2d');
	context.fillStyle = 'red';
	context.fillRect(0, 0, width / 2, height / 2);
	const bytes = canvas.toBuffer('image/jpeg');
	return Buffer.concat([bytes.subarray(0, 2), buildExifSegment(orientation), bytes.subarray(2)]);
}

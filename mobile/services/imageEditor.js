import { fitImageSize } from '@curvalis/domain/attachments/imageSizes';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const FORMATS_BY_MIME = { 'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG };
const JPEG_QUALITY = 0.85;

export const imageEditor = {
	/**
	 * Returns the URI of a temporary copy of type `mime`, at most `maxSide` pixels long. Loading
	 * applies the EXIF orientation, and only pixels are saved: the copy has no location tags.
	 */
	async resizeImage(uri, { maxSide, mime }) {
		const context = ImageManipulator.manipulate(uri);
		let original;
		let resized;
		try {
			original = await context.renderAsync();
			resized = await context.resize(fitImageSize(original, maxSide)).renderAsync();
			const options = { format: FORMATS_BY_MIME[mime], compress: JPEG_QUALITY };
			return (await resized.saveAsync(options)).uri;
		} finally {
			// A bitmap takes about 50 MB of native memory, too much to leave to the garbage collector.
			for (const nativeObject of [context, original, resized]) nativeObject?.release();
		}
	},
};

import { printToFileAsync } from 'expo-print';
import { temporaryFiles } from '@/services/temporaryFiles';
import { consumeTemporaryFile } from '@/storage/temporaryFileAccess';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

export const printer = {
	/**
	 * Returns the bytes of an A4 PDF. Images in `html` must be data URIs. Android takes its margins
	 * from the `@page` rule, and iOS from `margins`: `{ top, right, bottom, left }` in points.
	 */
	async printToPdf(html, { margins } = {}) {
		// Without `textZoom`, Android scales the text by the device's font size setting.
		const { uri } = await printToFileAsync({ html, margins, textZoom: 100, ...A4_SIZE_IN_POINTS });
		return consumeTemporaryFile(temporaryFiles, uri);
	},
};

import { toByteArray } from 'base64-js';
import { fetchData, getDocument } from 'pdfjs-dist/legacy/build/pdf.min.mjs';
// A page loaded from a file URL cannot start a Worker, so pdf.js runs this module on the main thread.
import 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
import jbig2Url from 'pdfjs-dist/wasm/jbig2.wasm';
import openJpegUrl from 'pdfjs-dist/wasm/openjpeg.wasm';

/** The decoders of the image formats that scanners and fax gateways produce. */
const URLS_BY_FILE_NAME = { 'jbig2.wasm': jbig2Url, 'openjpeg.wasm': openJpegUrl };

/** Serves pdf.js from the app's own assets, so that it needs no network. */
class BundledDataFactory {
	async fetch({ filename }) {
		const url = URLS_BY_FILE_NAME[filename];
		if (!url) throw new Error(`filename ${filename} is not bundled`);
		return fetchData(url, 'bytes');
	}
}

async function readBytes({ partCount, readPart }) {
	const parts = [];
	for (let index = 0; index < partCount; index += 1) parts.push(await readPart(index));
	return toByteArray(parts.join(''));
}

/** Returns the pdf.js document whose base64 is the `partCount` results of `readPart(index)`. */
export async function openPdf(source) {
	const data = await readBytes(source);
	return getDocument({ data, isEvalSupported: false, BinaryDataFactory: BundledDataFactory })
		.promise;
}

/** `page.getTextContent` iterates a stream with `for await`, which iOS web views cannot do. */
export async function readPageText(page) {
	const reader = page.streamTextContent().getReader();
	const items = [];
	for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
		items.push(...chunk.value.items);
	}
	return items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
}

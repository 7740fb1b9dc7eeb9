import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function readPage(page) {
	const [, , width, height] = page.view;
	const { items } = await page.getTextContent();
	const { fnArray } = await page.getOperatorList();
	const runs = items
		.filter(({ str }) => str.trim() !== '')
		.map((item) => {
			const [left, baseline] = item.transform.slice(-2);
			return { text: item.str, left, right: left + item.width, baseline };
		});
	return {
		width,
		height,
		runs,
		text: runs.map(({ text }) => text).join(' '),
		imageCount: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
	};
}

/** Returns `{ width, height, text, runs, imageCount }` for each page, with lengths in points. */
export async function readPdfPages(bytes) {
	const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
	try {
		const pages = [];
		for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
			pages.push(await readPage(await pdf.getPage(pageNumber)));
		}
		return pages;
	} finally {
		await pdf.destroy();
	}
}

export const MAX_SCAN_PAGE_COUNT = 20;

// A page is a little shorter than A4 (1 / 1.414), so that rounding never adds a blank page.
const STYLE = `
@page { margin: 0; }
body { margin: 0; }
img { display: block; width: 100%; aspect-ratio: 1 / 1.4; object-fit: contain; }
img + img { page-break-before: always; }`;

/** Returns the HTML that prints each of `pages`, `{ mime, base64 }`, whole on its own page. */
export function buildScanHtml(pages) {
	const images = pages.map(({ mime, base64 }) => `<img src="data:${mime};base64,${base64}">`);
	return `<!DOCTYPE html><html><head><style>${STYLE}</style></head><body>${images.join('')}</body></html>`;
}

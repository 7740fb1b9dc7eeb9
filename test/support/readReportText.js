import unescape from 'lodash/unescape.js';

/** Returns the lines of a report's `html`, or of the test printer's bytes, joined by spaces. */
export function readReportText(html) {
	const matches = Buffer.from(html)
		.toString()
		.matchAll(/<text [^>]*>([^<]*)<\/text>/g);
	return [...matches].map(([, text]) => unescape(text)).join(' ');
}

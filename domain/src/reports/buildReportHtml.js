import escape from 'lodash/escape.js';
import { addContinuation, addSpaceBefore, keepLastWithNext, stackBlocks } from './layout/blocks.js';
import { layOutSection } from './layout/layOutSection.js';
import {
	createFooter,
	createLetterhead,
	createPatientPanel,
	createRunningHeader,
} from './layout/layOutStationery.js';
import { layOutCallout, layOutParagraphs, layOutText } from './layout/layOutText.js';
import { paginate } from './layout/paginate.js';
import {
	CONTENT_HEIGHT,
	CONTENT_TOP,
	FOOTER_TOP,
	PAGE_HEIGHT,
	PAGE_WIDTH,
	SIDE_MARGIN,
	TEXT_STYLES,
} from './layout/styles.js';
import { drawElement, translateMarkup } from './layout/svg.js';

// Android prints without running scripts, and iOS at another scale than Android. Each page is
// therefore one SVG, as wide as the paper, in which every line already has its position.
const PAGE_STYLE = `
@page { margin: 0; }
body { margin: 0; font-family: Helvetica, Arial, Roboto, sans-serif; }
section + section { page-break-before: always; }
svg { display: block; width: 100%; }
text { white-space: pre; text-rendering: geometricPrecision; }`;

function buildColorStyle(colors) {
	return Object.entries(colors)
		.map(
			([name, color]) => `.fill-${name} { fill: ${color}; } .stroke-${name} { stroke: ${color}; }`,
		)
		.join('\n');
}

function layOutLetter(letter) {
	const { patient, banners, message, sections, formatContinuedTitle } = letter;
	const body = [
		...banners.flatMap((banner) => addSpaceBefore(7, layOutCallout(banner))),
		...addSpaceBefore(18, layOutParagraphs(message, TEXT_STYLES.body)),
		...sections.flatMap((section) => layOutSection(section, formatContinuedTitle)),
	];
	const signedBody = [
		...keepLastWithNext(body),
		...addSpaceBefore(16, layOutText(letter.signature, TEXT_STYLES.body)),
	];
	return [
		createLetterhead(letter),
		...addSpaceBefore(14, [createPatientPanel(patient)]),
		...addContinuation([createRunningHeader(patient)], signedBody),
	];
}

function drawPage(blocks, footer) {
	const markup =
		translateMarkup(stackBlocks(blocks).markup, SIDE_MARGIN, CONTENT_TOP) +
		translateMarkup(footer.markup, SIDE_MARGIN, FOOTER_TOP);
	const attributes = { viewBox: `0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`, 'xml:space': 'preserve' };
	return `<section>${drawElement('svg', attributes, markup)}</section>`;
}

/**
 * Returns the self-contained HTML that prints `letter` on A4 in the palette `colors`.
 * docs/reports.md describes the fields of a letter.
 */
export function buildReportHtml(letter, colors) {
	const pages = paginate(layOutLetter(letter), CONTENT_HEIGHT);
	const pageMarkups = pages.map((blocks, index) =>
		drawPage(blocks, createFooter(letter.footer, letter.formatPageLabel(index + 1, pages.length))),
	);
	return `<!DOCTYPE html>
<html lang="${escape(letter.language)}">
<head>
<meta charset="utf-8">
<title>${escape(letter.fileTitle)}</title>
<style>${PAGE_STYLE}\n${buildColorStyle(colors)}</style>
</head>
<body>${pageMarkups.join('')}</body>
</html>`;
}

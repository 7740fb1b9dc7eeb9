import { PDFDocument } from '@napi-rs/canvas';

const PAGE_SIZE = [595, 842];
const MARGIN = 60;
const LINE_HEIGHT = 20;
const COLUMN_WIDTH = 170;
const FONT_FAMILY = 'Helvetica, Arial, "Liberation Sans", sans-serif';

function drawText(context, text, { x = MARGIN, y, font, color = '#1A1A1A' }) {
	Object.assign(context, { font: `${font} ${FONT_FAMILY}`, fillStyle: color });
	context.fillText(text, x, y);
}

/** Returns a PDF. Each of `pages` is its heading, then its lines; a tab starts the next column. */
export function drawLetter({ sender, subject, pages }) {
	const document = new PDFDocument();
	for (const [heading, ...lines] of pages) {
		const context = document.beginPage(...PAGE_SIZE);
		drawText(context, sender, { y: 80, font: 'bold 20px', color: '#14615C' });
		context.fillRect(MARGIN, 94, PAGE_SIZE[0] - 2 * MARGIN, 2);
		drawText(context, subject, { y: 118, font: '11px', color: '#555555' });
		drawText(context, heading, { y: 170, font: 'bold 15px' });
		for (const [lineIndex, line] of lines.entries()) {
			for (const [columnIndex, text] of line.split('\t').entries()) {
				const position = {
					x: MARGIN + columnIndex * COLUMN_WIDTH,
					y: 204 + lineIndex * LINE_HEIGHT,
				};
				drawText(context, text, { ...position, font: '12px' });
			}
		}
		document.endPage();
	}
	return document.close();
}

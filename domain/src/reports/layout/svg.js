import escape from 'lodash/escape.js';
import round from 'lodash/round.js';
import { hasKnownWidth, measureText } from '../../text/measureText.js';

function formatAttribute([name, value]) {
	if (value === undefined) return '';
	return ` ${name}="${typeof value === 'number' ? round(value, 2) : escape(value)}"`;
}

/** Returns the markup of an SVG element. `content` is markup: text goes through `drawText`. */
export function drawElement(name, attributes, content = '') {
	const attributeText = Object.entries(attributes).map(formatAttribute).join('');
	return `<${name}${attributeText}>${content}</${name}>`;
}

export function translateMarkup(markup, x, y) {
	if (x === 0 && y === 0) return markup;
	return drawElement('g', { transform: `translate(${round(x, 2)} ${round(y, 2)})` }, markup);
}

/** A line of unknown width is scaled to its estimate, so that no font can make it overflow. */
function getFitAttributes(text, style) {
	if (hasKnownWidth(text)) return {};
	return { textLength: measureText(text, style), lengthAdjust: 'spacingAndGlyphs' };
}

/** Draws one line of `text` with its baseline at `y`. */
export function drawText({ text, x, y, anchor, direction }, style) {
	const attributes = {
		x,
		y,
		direction,
		class: `fill-${style.color}`,
		'text-anchor': anchor,
		'font-size': style.fontSize,
		'font-weight': style.isBold ? 'bold' : undefined,
		...getFitAttributes(text, style),
	};
	return drawElement('text', attributes, escape(text));
}

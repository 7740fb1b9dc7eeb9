import { hasTotal } from '../scoring/scales.js';

/** Returns whether the points of `item` add up to the total. In a formula they may be mere codes. */
export function hasSummedPoints(template, item) {
	const isChoice = item.type !== 'number' && item.type !== 'text';
	return isChoice && item.isScored !== false && hasTotal(template) && !template.formula;
}

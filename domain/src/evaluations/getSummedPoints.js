import { readAnswer } from '../scoring/readAnswer.js';
import { hasSummedPoints } from './hasSummedPoints.js';

/** Returns the points that the answer to `item` adds to the total, or null if it adds none. */
export function getSummedPoints(template, item, answers) {
	return hasSummedPoints(template, item) ? readAnswer(item, answers).value : null;
}

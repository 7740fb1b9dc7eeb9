import {
	getInputLimits,
	isTypedNumber,
	readInput,
} from '@curvalis/domain/evaluations/answerInputs';
import { convertUnit } from '@curvalis/domain/scoring/convertUnit';
import { formatAnswer, formatDecimal } from '@curvalis/domain/scoring/formatAnswer';
import { i18n } from '@/lib/i18n';

// Each `item` is a number item, and `unit` is the unit in which its field is shown.

/** Returns the text as typed, or a prefilled or saved answer converted to `unit`. */
export function formatInputText(item, input, unit) {
	if (isTypedNumber(input)) return input.text;
	return Number.isFinite(input) ? formatDecimal(convertUnit(item, input, item.unit, unit)) : '';
}

/** Returns "15 to 3000", or undefined unless `item` has both limits. */
export function formatInputRange(item, unit) {
	const { min, max } = getInputLimits(item, unit);
	return min === null || max === null ? undefined : i18n.t('evaluations.item.range', { min, max });
}

/** Returns "Read as 1.2 U/L" where the answer differs from the text: "1,200", or another unit. */
export function formatInterpretation(item, input) {
	const answer = readInput(item, input);
	if (!isTypedNumber(input) || !Number.isFinite(answer)) return undefined;
	if (input.unit === item.unit && !input.text.includes(',')) return undefined;
	return i18n.t('evaluations.item.readAs', { value: formatAnswer(item, answer) });
}

export function formatNumberError(item, errorCode, unit) {
	const { min, max } = getInputLimits(item, unit);
	const limit = formatAnswer({ ...item, unit }, errorCode === 'below_min' ? min : max);
	return i18n.t(`evaluations.errors.${errorCode}`, { limit });
}

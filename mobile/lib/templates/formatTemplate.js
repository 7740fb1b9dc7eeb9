import { SPECIALTIES } from '@curvalis/domain/catalogue/specialties';
import { getScoreLimits } from '@curvalis/domain/scoring/getScoreRange';
import { hasTotal } from '@curvalis/domain/scoring/scales';
import { getValidationMessage } from '@/lib/errorMessages';
import { formatRange } from '@/lib/evaluations/formatRange';
import { i18n } from '@/lib/i18n';

/** A specialty that is not in the catalogue is shown as it was written. */
export function formatSpecialty(specialty) {
	return SPECIALTIES.includes(specialty) ? i18n.t(`scores.specialties.${specialty}`) : specialty;
}

/** Returns the reachable totals of `template`, such as "0 to 20". */
export function formatTotalRange(template) {
	const { min, max } = getScoreLimits(template);
	return formatRange({ from: min, to: max });
}

/** Returns "4 items · Total: 0 to 20". */
export function formatTemplateSize(template) {
	const total = hasTotal(template)
		? i18n.t('templates.total', { range: formatTotalRange(template) })
		: i18n.t('templates.noTotal');
	return `${i18n.t('scores.itemCount', { count: template.items.length })} · ${total}`;
}

/** Returns the user's text for one result of `findBandProblems`. */
export function formatBandProblem(problem) {
	return i18n.t(`templateForm.problems.${problem.code}`, { range: formatRange(problem) });
}

/** Returns the user's text for the error at `path` in the result of `checkFormValues`, if any. */
export function formatFormError(check, path) {
	const code = check.getErrorCode(path);
	return code && getValidationMessage(code);
}

export function formatItemHelp({ help, type }) {
	return help ?? (type === 'multi' ? i18n.t('evaluations.item.chooseAll') : null);
}

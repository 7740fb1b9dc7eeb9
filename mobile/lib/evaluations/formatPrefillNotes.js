import { formatAnswer } from '@curvalis/domain/scoring/formatAnswer';
import mapValues from 'lodash/mapValues';
import { formatDate } from '@/lib/formatDate';
import { i18n } from '@/lib/i18n';

/**
 * Returns the `notes` of ItemList: the origin of each prefill, or a contradiction of the record.
 */
export function formatPrefillNotes({ template, evaluation }, form) {
	return mapValues(form.prefills, ({ answer, measuredAt }, itemKey) => {
		if (form.mismatchedKeys.includes(itemKey)) {
			const item = template.items.find(({ key }) => key === itemKey);
			const text = i18n.t('evaluations.prefill.mismatch', { value: formatAnswer(item, answer) });
			return { text, tone: 'warning' };
		}
		if (evaluation || itemKey in form.answerState.enteredInputs) return undefined;
		const text = measuredAt
			? i18n.t('evaluations.prefill.measurement', { date: formatDate(measuredAt) })
			: i18n.t('evaluations.prefill.identity');
		return { text, tone: 'tint' };
	});
}

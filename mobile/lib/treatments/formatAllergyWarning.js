import uniq from 'lodash/uniq.js';
import upperFirst from 'lodash/upperFirst.js';
import { formatDate } from '@/lib/formatDate';
import { i18n } from '@/lib/i18n';

function formatReason({ reason, basis, ingredient, memberLabel, allergen }) {
	const subject = ingredient ?? i18n.t('treatments.warning.thisDrug');
	const values = { context: basis, subject, memberLabel, allergen };
	return upperFirst(i18n.t(`treatments.warning.reasons.${reason}`, values));
}

/** Returns "Allergy: penicillin". */
export function formatWarningTitle(warnings) {
	const allergies = warnings.map(({ allergy }) => allergy).join(', ');
	return i18n.t('treatments.warning.title', { count: warnings.length, allergies });
}

/** Returns "Amoxicillin is a penicillin.", with one sentence for each distinct reason. */
export function formatWarningReasons(warnings) {
	return uniq(warnings.map(formatReason)).join(' ');
}

/** Returns "Acknowledged by Dr Alex Martin on 8 Jan 2027". */
export function formatAcknowledgement({ allergyAcknowledgement, acknowledgedBy }, getMemberName) {
	return i18n.t('treatments.warning.acknowledgedBy', {
		name: getMemberName(acknowledgedBy),
		date: formatDate(allergyAcknowledgement.acknowledgedAt),
	});
}

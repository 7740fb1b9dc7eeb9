import { formatShortDate } from '@/lib/formatDate';
import { formatMemberName } from '@/lib/spaces/formatMember';
import { getFieldLabel } from '@/lib/records/fieldRows';
import { i18n } from '@/lib/i18n';
import { en } from '@/locales/en';

export function formatActorName({ actorName, actorEmail }) {
	return formatMemberName({ displayName: actorName, email: actorEmail });
}

/** Returns "Edited a note" or "Removed Jonas Lind". */
export function formatAuditAction({ action, entity, memberName, invitedEmail }) {
	return i18n.t(`audit.actions.${action}`, {
		context: entity,
		subject: entity && i18n.t(`audit.subjects.${entity}`),
		member: formatMemberName({ displayName: memberName }),
		invitee: invitedEmail ?? i18n.t('audit.invitee'),
	});
}

/** Returns "Dose, Frequency", without the fields that have no label. */
export function formatChangedFields({ changedFields }) {
	const labelledFields = (changedFields ?? []).filter((field) => field in en.fields.labels);
	return labelledFields.map(getFieldLabel).join(', ');
}

/** Returns "2 Jan – 8 Jan", "From 2 Jan" or "Until 8 Jan", and undefined without either date. */
export function formatDateFilter({ firstDate, lastDate }, now) {
	const [first, last] = [firstDate, lastDate].map((date) => date && formatShortDate(date, now));
	if (first && last) return first === last ? first : `${first} – ${last}`;
	if (first) return i18n.t('audit.filters.since', { date: first });
	return last ? i18n.t('audit.filters.until', { date: last }) : undefined;
}

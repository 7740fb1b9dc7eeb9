import { groupSectionsByLevel } from '@curvalis/domain/permissions/groupSectionsByLevel';
import { i18n } from '@/lib/i18n';

/** A member has no display name until they complete their profile. */
export function formatMemberName({ displayName, email }) {
	return displayName ?? email ?? i18n.t('sharing.members.unnamed');
}

export function formatProfession({ profession }) {
	return profession && i18n.t(`accounts.professions.${profession}`);
}

/** Returns "Edits everything" or "Edits 4 · Views 2 · 1 hidden". */
export function formatAccessSummary(membership) {
	const groups = groupSectionsByLevel(membership);
	if (groups.length === 1) return i18n.t(`sharing.summary.all.${groups[0].level}`);
	return groups
		.map(({ level, sections }) =>
			i18n.t(`sharing.summary.some.${level}`, { count: sections.length }),
		)
		.join(' · ');
}

import { LEVELS, SECTIONS, getLevel } from './permissions.js';

/** Returns `{ level, sections }` for each effective level that `membership` has, highest first. */
export function groupSectionsByLevel(membership) {
	const listSections = (level) =>
		SECTIONS.filter((section) => getLevel(membership, section) === level);
	return LEVELS.map((level) => ({ level, sections: listSections(level) }))
		.filter(({ sections }) => sections.length > 0)
		.reverse();
}

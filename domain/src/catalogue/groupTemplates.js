import { compareKeys } from '../text/compareKeys.js';
import { getFamilyId } from './customTemplates.js';
import { rankSpecialties, SPECIALTIES } from './specialties.js';

function getSortKey(template) {
	return (template.abbreviation ?? template.title).toLowerCase();
}

function sortTemplates(templates) {
	return [...templates].sort((first, second) => compareKeys(getSortKey(first), getSortKey(second)));
}

function groupBySpecialty(templates, specialties) {
	return specialties.map((specialty) => ({
		key: specialty,
		specialty,
		templates: sortTemplates(templates.filter((template) => template.specialty === specialty)),
	}));
}

/** A custom template may name a specialty that `specialties` lacks. */
function groupByEverySpecialty(templates, specialties) {
	const usedSpecialties = templates.map(({ specialty }) => specialty);
	return groupBySpecialty(templates, [...new Set([...specialties, ...usedSpecialties])]);
}

function selectFamilies(templates, familyIds) {
	return familyIds.flatMap((id) => templates.filter((template) => getFamilyId(template) === id));
}

function buildGroups(templates, { filter, profession, favouriteIds, recentIds, patientScoreIds }) {
	switch (filter) {
		case 'all': {
			const otherRecentIds = recentIds.filter((id) => !patientScoreIds.includes(id));
			return [
				{ key: 'patient', templates: selectFamilies(templates, patientScoreIds) },
				{ key: 'recent', templates: selectFamilies(templates, otherRecentIds) },
				{ key: 'custom', templates: sortTemplates(templates.filter(({ spaceId }) => spaceId)) },
				...groupBySpecialty(templates, rankSpecialties(profession)),
			];
		}
		case 'recommended':
			return groupByEverySpecialty(
				templates.filter(({ recommended }) => recommended),
				rankSpecialties(profession),
			);
		case 'favourites':
			return groupByEverySpecialty(selectFamilies(templates, favouriteIds), SPECIALTIES);
		default:
			return groupBySpecialty(templates, [filter]);
	}
}

/**
 * Returns the non-empty groups of the catalogue, as `[{ key, specialty?, templates }]`.
 * `options.filter` is 'all', 'recommended', 'favourites' or a specialty. The ids are family ids.
 */
export function groupTemplates(templates, options) {
	return buildGroups(templates, options).filter((group) => group.templates.length > 0);
}

import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { normalizeText } from '../text/normalizeText.js';

/** Returns `[{ latest, versions }]` by title, with the `versions` of each family newest first. */
export function listTemplateFamilies(customTemplates) {
	const families = Object.values(groupBy(customTemplates, 'familyId')).map((templates) => {
		const versions = sortBy(templates, 'version').reverse();
		return { latest: versions[0], versions };
	});
	return sortBy(families, ({ latest }) => normalizeText(latest.title));
}

/** Returns the versions whose changes the latest lacks, because it was made from an earlier one. */
export function listBypassedVersions({ latest, versions }) {
	const baseIndex = versions.findIndex(({ id }) => id === latest.baseTemplateId);
	return baseIndex === -1 ? [] : versions.slice(1, baseIndex);
}

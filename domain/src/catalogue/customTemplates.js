import sortBy from 'lodash/sortBy.js';

/**
 * Returns synced template records in the shape of built-in templates. A record's `version` counts
 * sync writes, whereas `versionNumber` counts publications and is set by the server. A record that
 * has not reached the server gets the next number of its family, which may still change.
 */
export function readTemplateRecords(records) {
	const latestVersions = new Map();
	// sortBy puts an undefined versionNumber last.
	return sortBy(records, ['versionNumber', 'createdAt']).map((record) => {
		const familyId = getFamilyId(record);
		const version = record.versionNumber ?? (latestVersions.get(familyId) ?? 0) + 1;
		latestVersions.set(familyId, version);
		return { ...record, familyId, version };
	});
}

/** Returns the id that all versions of `template` share. */
export function getFamilyId(template) {
	return template.familyId ?? template.id;
}

/** Returns the latest version of each family, unless that version is archived. */
export function listCurrentTemplates(customTemplates) {
	const oldestFirst = sortBy(customTemplates, 'version');
	const latestByFamilyId = new Map(oldestFirst.map((template) => [template.familyId, template]));
	return [...latestByFamilyId.values()].filter((template) => !template.archivedAt);
}

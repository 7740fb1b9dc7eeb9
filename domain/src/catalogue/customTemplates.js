/**
 * Returns a synced template record in the shape of a built-in template. The record's `version`
 * counts sync writes, whereas `versionNumber` counts publications and is set by the server.
 */
export function readTemplateRecord(record) {
	return { ...record, familyId: getFamilyId(record), version: record.versionNumber ?? 1 };
}

/** Returns the id that all versions of `template` share. */
export function getFamilyId(template) {
	return template.familyId ?? template.id;
}

/** Returns the latest version of each family, unless that version is archived. */
export function listCurrentTemplates(customTemplates) {
	// A version that the server has not numbered yet is newer than every numbered one.
	const getOrder = (template) => template.versionNumber ?? Number.MAX_SAFE_INTEGER;
	const oldestFirst = [...customTemplates].sort(
		(first, second) =>
			getOrder(first) - getOrder(second) ||
			Date.parse(first.createdAt) - Date.parse(second.createdAt),
	);
	const latestByFamilyId = new Map(oldestFirst.map((template) => [template.familyId, template]));
	return [...latestByFamilyId.values()].filter((template) => !template.archivedAt);
}

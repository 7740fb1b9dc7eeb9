import { compareKeys } from '../text/compareKeys.js';

/**
 * Orders evaluations or consultations oldest first. Records with the same `date` order by
 * `createdAt`, then by id, so that every device agrees on which one is the latest. The schemas
 * normalize instants to UTC, so they compare as strings.
 */
export function compareByClinicalDate(first, second) {
	return (
		compareKeys(first.date, second.date) ||
		compareKeys(first.createdAt, second.createdAt) ||
		compareKeys(first.id, second.id)
	);
}

/** Returns the record with the latest clinical date, or null if `records` is empty. */
export function findLatestRecord(records) {
	if (records.length === 0) return null;
	return records.reduce((latest, record) =>
		compareByClinicalDate(record, latest) > 0 ? record : latest,
	);
}

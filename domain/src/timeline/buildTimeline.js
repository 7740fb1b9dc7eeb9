import { isSameDay } from 'date-fns';
import { compareKeys } from '../text/compareKeys.js';

export const TIMELINE_ENTITIES = ['consultation', 'note', 'evaluation', 'attachment'];

// Instants are normalized to UTC, so they sort as strings. The id makes all devices agree.
function compareNewestFirst(first, second) {
	return (
		compareKeys(second.date, first.date) ||
		compareKeys(second.record.createdAt, first.record.createdAt) ||
		compareKeys(second.record.id, first.record.id)
	);
}

/**
 * Returns one entry per record, newest first: `{ entity, record, date, isFirstOfDay, isLastOfDay }`.
 * `date` is the clinical date, or the creation time of a record without one. Days are local.
 */
export function buildTimeline(recordsByEntity) {
	const entries = Object.entries(recordsByEntity)
		.flatMap(([entity, records]) =>
			records.map((record) => ({ entity, record, date: record.date ?? record.createdAt })),
		)
		.sort(compareNewestFirst);
	const sharesDay = (entry, other) => other !== undefined && isSameDay(entry.date, other.date);

	return entries.map((entry, index) => ({
		...entry,
		isFirstOfDay: !sharesDay(entry, entries[index - 1]),
		isLastOfDay: !sharesDay(entry, entries[index + 1]),
	}));
}

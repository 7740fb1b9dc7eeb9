import { startOfDay } from 'date-fns';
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
	const days = entries.map(({ date }) => startOfDay(date).getTime());

	return entries.map((entry, index) => ({
		...entry,
		isFirstOfDay: days[index] !== days[index - 1],
		isLastOfDay: days[index] !== days[index + 1],
	}));
}

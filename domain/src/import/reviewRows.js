import { createDuplicateIndex } from './createDuplicateIndex.js';
import { createRowReader } from './createRowReader.js';
import { inspectDates } from './inspectDates.js';

export const ROW_STATUSES = ['new', 'problem', 'duplicate'];

function getRowStatus(error) {
	if (!error) return 'new';
	return error.code === 'duplicate' ? 'duplicate' : 'problem';
}

/** Returns the number of times that `reviewRows` yields. */
export function countReviewSteps(table, existingPatients) {
	return existingPatients.length + 2 * table.rows.length;
}

/**
 * Reads each row of `table`, and yields after each unit of work so that a caller can pause.
 * Returns the result of `inspectDates` and `rowsByStatus`, whose rows are `{ row, patient, error }`.
 */
export function* reviewRows(table, options) {
	const { columnFields, currentDate, existingPatients = [] } = options;
	const duplicateIndex = createDuplicateIndex();
	for (const patient of existingPatients) {
		duplicateIndex.addPatient(patient, null);
		yield;
	}

	const dateIndex = columnFields.indexOf('birthDate');
	const dateTexts = table.rows.map(({ cells }) => cells[dateIndex] ?? '');
	const dates = yield* inspectDates(dateTexts, currentDate);
	const dateOrder = options.dateOrder ?? dates.provenOrder;

	const readRow = createRowReader(table, { columnFields, currentDate, dateOrder });
	const rowsByStatus = Object.fromEntries(ROW_STATUSES.map((status) => [status, []]));
	for (const { row, cells } of table.rows) {
		const { patient, error: readError } = readRow(cells);
		const error = readError ?? duplicateIndex.findError(patient);
		if (!error) duplicateIndex.addPatient(patient, row);
		rowsByStatus[getRowStatus(error)].push({ row, patient, error });
		yield;
	}
	return { ...dates, rowsByStatus };
}

import sortBy from 'lodash/sortBy.js';
import { dateSchema } from '../schemas/fields.js';
import { DATE_ORDERS } from './birthDates.js';
import { listMissingFields, recognizeColumns } from './columns.js';
import { readTable } from './readTable.js';
import { reviewRows } from './reviewRows.js';

function checkOptions({ currentDate, dateOrder }) {
	if (!dateSchema.safeParse(currentDate).success) {
		throw new TypeError(`options.currentDate must be a YYYY-MM-DD string, not ${currentDate}`);
	}
	if (dateOrder && !DATE_ORDERS.includes(dateOrder)) {
		throw new TypeError(`options.dateOrder must be ${DATE_ORDERS.join(' or ')}, not ${dateOrder}`);
	}
}

function runGenerator(generator) {
	let step = generator.next();
	while (!step.done) step = generator.next();
	return step.value;
}

/**
 * Returns the `patients` of a CSV file and its `errors`, each `{ code, row?, field?, value? }`.
 * Every row that holds text is in one list or the other; an error about the file leaves no patients.
 * The import screen runs the same steps, with pauses between rows.
 *
 * @param options.currentDate YYYY-MM-DD. The other options can be left out.
 * @param options.dateOrder 'dayFirst' or 'monthFirst', for a file whose dates do not prove either
 * @param options.columnFields The field of each column, instead of those that the headers name
 * @param options.existingPatients The patients of the space, whose duplicates are skipped
 */
export function parsePatientCsv(text, options = {}) {
	checkOptions(options);
	const { table, error: fileError } = readTable(text);
	if (fileError) return { patients: [], errors: [fileError] };

	const columnFields = options.columnFields ?? recognizeColumns(table.headers);
	const missingFields = listMissingFields(columnFields);
	if (missingFields.length > 0) {
		return {
			patients: [],
			errors: missingFields.map((field) => ({ code: 'missing_column', field })),
		};
	}

	const { rowsByStatus } = runGenerator(reviewRows(table, { ...options, columnFields }));
	const skippedRows = sortBy([...rowsByStatus.problem, ...rowsByStatus.duplicate], 'row');
	return {
		patients: rowsByStatus.new.map(({ patient }) => patient),
		errors: skippedRows.map(({ row, error }) => ({ row, ...error })),
	};
}

import {
	MAX_IMPORT_BYTES,
	MAX_IMPORT_COLUMNS,
	MAX_IMPORT_ROWS,
} from '@curvalis/domain/import/limits';
import truncate from 'lodash/truncate';
import { formatExcerpt } from '@/lib/formatExcerpt';
import { formatFileSize } from '@/lib/documents/formatFile';
import { i18n } from '@/lib/i18n';

const MAX_CELL_LENGTH = 60;

export function formatCell(cell) {
	return truncate(formatExcerpt(cell), { length: MAX_CELL_LENGTH, omission: '…' });
}

/** Returns the label of an element of `columnFields`. */
export function formatColumnField(field) {
	return i18n.t([`patientImport.fields.${field ?? 'none'}`, `fields.labels.${field}`]);
}

export function formatColumnName(headers, columnIndex) {
	const number = columnIndex + 1;
	return formatCell(headers[columnIndex]) || i18n.t('patientImport.columns.unnamed', { number });
}

/** Returns the `{ title, message }` of an error that refuses the whole `file`. */
export function formatFileRefusal({ code, row }, file) {
	return {
		title: i18n.t('patientImport.refused', { name: file.name }),
		message: i18n.t(`patientImport.fileErrors.${code}`, {
			row,
			size: formatFileSize(file.sizeBytes),
			maxSize: formatFileSize(MAX_IMPORT_BYTES),
			maxRows: MAX_IMPORT_ROWS,
			maxColumns: MAX_IMPORT_COLUMNS,
		}),
	};
}

export function formatRowError({ code, field, value = '', otherRow }) {
	return i18n.t(`patientImport.rowErrors.${code}`, {
		context: otherRow ? 'inFile' : undefined,
		field: formatColumnField(field),
		value: formatCell(value),
		otherRow,
	});
}

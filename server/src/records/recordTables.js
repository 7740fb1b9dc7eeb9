import { ENTITIES } from '@curvalis/domain/entities';
import omit from 'lodash/omit.js';
import snakeCase from 'lodash/snakeCase.js';

const COMMON_FIELDS = [
	'id',
	'spaceId',
	'version',
	'deletedAt',
	'createdAt',
	'updatedAt',
	'authorId',
	'updatedBy',
	'fieldWrites',
];
const INSTANT_FIELD_PATTERN = /^(date|start|.+At)$/;

/** Formats values in SQL, so that a selected row is already the record that the API sends. */
function getSelectExpression(field) {
	const column = snakeCase(field);
	if (field === 'version') return 'version::double precision';
	if (!INSTANT_FIELD_PATTERN.test(field)) return column;
	return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function listSchemaFields(entity) {
	return Object.keys(ENTITIES[entity].schema.shape);
}

/** Describes a table that has one column per field. */
function defineTable(name, contentFields) {
	const fields = [...COMMON_FIELDS, ...contentFields];
	const fieldColumns = fields.map(snakeCase);
	return {
		name,
		fields,
		columns: [...fieldColumns, 'json_length'],
		selectList: fields.map((field) => `${getSelectExpression(field)} AS "${field}"`).join(', '),
		convertToRecord: (row) => row,
		convertToRow: (record) => ({
			...Object.fromEntries(fields.map((field, index) => [fieldColumns[index], record[field]])),
			json_length: JSON.stringify(record).length,
		}),
	};
}

/** A template's definition is one jsonb column, because its optional fields must stay absent. */
function defineTemplateTable() {
	const table = defineTable('templates', ['familyId', 'versionNumber', 'archivedAt', 'definition']);
	return {
		...table,
		convertToRecord: ({ definition, ...record }) => ({ ...definition, ...record }),
		convertToRow: (record) => ({
			...table.convertToRow(record),
			definition: omit(record, table.fields),
		}),
	};
}

/** Each entity's table: the fields of its schema, then those that the server sets. */
export const RECORD_TABLES = {
	patient: defineTable('patients', listSchemaFields('patient')),
	template: defineTemplateTable(),
	evaluation: defineTable('evaluations', [
		...listSchemaFields('evaluation'),
		'total',
		'bandLabel',
		'bandPriority',
		'alerts',
		'reviewedBy',
	]),
	treatment: defineTable('treatments', [...listSchemaFields('treatment'), 'acknowledgedBy']),
	appointment: defineTable('appointments', listSchemaFields('appointment')),
	consultation: defineTable('consultations', listSchemaFields('consultation')),
	note: defineTable('notes', listSchemaFields('note')),
	attachment: defineTable('attachments', listSchemaFields('attachment')),
	conflict: defineTable('conflicts', [
		...listSchemaFields('conflict'),
		'patientId',
		'entity',
		'entityId',
		'field',
		'sourceSections',
		'replacedValue',
		'replacedAuthorId',
		'replacedWrittenAt',
	]),
};

import { ENTITIES } from '../entities.js';
import { ChangeError } from './ChangeError.js';
import { sanitizeJson } from './sanitizeJson.js';

/** In UTF-16 code units, so a record is at most 360 kB in UTF-8. */
const MAX_RECORD_JSON_LENGTH = 120_000;

/** Returns `value` parsed by `schema`, or throws a ChangeError that names the first bad field. */
export function parseWithSchema(schema, value, label) {
	const { data, error } = schema.safeParse(value);
	if (!error) return data;
	const [{ path, message }] = error.issues;
	throw new ChangeError('validation_failed', `${[label, ...path].join('.')}: ${message}`);
}

function listSchemaEntries(entity, values) {
	return Object.keys(ENTITIES[entity].schema.shape)
		.filter((field) => values[field] !== undefined)
		.map((field) => [field, values[field]]);
}

/** Validates a whole record and returns its client-writable fields, normalized and with defaults. */
export function parseValues(entity, values) {
	const input = Object.fromEntries(listSchemaEntries(entity, values));
	const parsedValues = parseWithSchema(ENTITIES[entity].schema, input, entity);
	const jsonLength = JSON.stringify(parsedValues).length;
	if (jsonLength > MAX_RECORD_JSON_LENGTH) {
		throw new ChangeError(
			'payload_too_large',
			`${entity} JSON length ${jsonLength} exceeds MAX_RECORD_JSON_LENGTH ${MAX_RECORD_JSON_LENGTH}`,
		);
	}
	return sanitizeJson(parsedValues);
}

/** Validates and normalizes the client-writable fields present in `values`, and adds no defaults. */
export function parsePartialValues(entity, values) {
	const { shape } = ENTITIES[entity].schema;
	const entries = listSchemaEntries(entity, values).map(([field, value]) => [
		field,
		sanitizeJson(parseWithSchema(shape[field], value, `${entity}.${field}`)),
	]);
	return Object.fromEntries(entries);
}

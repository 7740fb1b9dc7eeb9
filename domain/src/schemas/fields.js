import { z } from 'zod';

export const MAX_FREE_TEXT_LENGTH = 50_000;

// PostgreSQL has no year 0, and ISO strings sort correctly only with four-digit years.
const FOUR_DIGIT_YEAR_PATTERN = /^[1-9]\d{3}-/;

const getDateErrorCode = ({ input }) => (input ? 'invalid_date' : 'required');

/** A UUID in lower case, as PostgreSQL returns it. */
export const idSchema = z
	.guid({ error: ({ input }) => (input ? 'invalid_id' : 'required') })
	.toLowerCase();

/** A calendar date, as `YYYY-MM-DD`. */
export const dateSchema = z.iso
	.date({ error: getDateErrorCode, abort: true })
	.regex(FOUR_DIGIT_YEAR_PATTERN, { error: 'invalid_date', abort: true });

/** An ISO 8601 datetime, normalized to UTC so that equal instants are equal strings. */
export const instantSchema = z.iso
	.datetime({ offset: true, error: getDateErrorCode })
	.transform((instant) => new Date(instant).toISOString())
	.pipe(z.string().regex(FOUR_DIGIT_YEAR_PATTERN, 'invalid_date'));

/** Multi-line text, kept exactly as typed. */
export const freeTextSchema = z.string('required').max(MAX_FREE_TEXT_LENGTH, 'too_long');

export function createRequiredTextSchema(maxLength) {
	return z.string('required').trim().min(1, 'required').max(maxLength, 'too_long');
}

export function createOptionalTextSchema(maxLength) {
	return z.string().trim().max(maxLength, 'too_long').default('');
}

/** Optional text whose empty value is `null`. */
export function createNullableTextSchema(maxLength) {
	return createOptionalTextSchema(maxLength)
		.nullable()
		.transform((text) => text || null);
}

/** An optional array from which duplicates are removed. */
export function createSetSchema(elementSchema, maxSize) {
	return z
		.array(elementSchema)
		.max(maxSize, 'too_many')
		.transform((elements) => [...new Set(elements)])
		.default([]);
}

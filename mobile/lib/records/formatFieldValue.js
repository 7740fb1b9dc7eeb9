import { ENTITIES } from '@curvalis/domain/entities';
import { dateSchema } from '@curvalis/domain/schemas/fields';
import { formatDate, formatFullDateTime } from '@/lib/formatDate';
import { i18n } from '@/lib/i18n';

const formatCount = (ids) => (ids.length > 0 ? String(ids.length) : '');

function formatItem({ label, options }) {
	const optionLabels = options?.map((option) => option.label).join(' / ');
	return optionLabels ? `${label} (${optionLabels})` : label;
}

/** For the fields whose stored value is not what a user would read. */
const FORMATTERS = {
	allergyAcknowledgement: ({ allergies }) => allergies.join(', '),
	archivedAt: formatFullDateTime,
	attachmentIds: formatCount,
	bands: (bands) =>
		bands
			.map(({ label, from, to }) =>
				i18n.t('fields.band', { label, from: from ?? '…', to: to ?? '…' }),
			)
			.join('\n'),
	birthDate: formatDate,
	date: formatFullDateTime,
	durationMin: (count) => i18n.t('fields.minutes', { count }),
	endDate: formatDate,
	evaluationIds: formatCount,
	hasNoKnownAllergies: (isConfirmed) => (isConfirmed ? i18n.t('fields.confirmed') : ''),
	items: (items) => items.map(formatItem).join('\n'),
	kind: (kind) => i18n.t(`fields.kind.${kind}`),
	practitionerId: (userId, { getMemberName }) => getMemberName(userId),
	reviewedAt: formatFullDateTime,
	sex: (sex) => i18n.t(`patients.sex.${sex}`),
	side: (side) => i18n.t(`fields.side.${side}`),
	start: formatFullDateTime,
	startDate: formatDate,
	status: (status) => i18n.t(`fields.status.${status}`),
};

/** Returns the strings and numbers in `value`, at any depth, as a comma-separated list. */
export function formatPlainValue(value) {
	if (value === null || value === undefined) return '';
	if (typeof value !== 'object') return String(value);
	return Object.values(value).map(formatPlainValue).filter(Boolean).join(', ');
}

/**
 * Returns the text of one field of `entity`, or '' if it is empty. `context` is `{ getMemberName }`.
 * A value that the schema refuses, such as a half-typed date in a draft, is shown as entered.
 */
export function formatFieldValue(entity, field, value, context) {
	const isValid = ENTITIES[entity].schema.shape[field].safeParse(value).success;
	const formatValue = isValid && value !== null && FORMATTERS[field];
	if (formatValue) return formatValue(value, context);
	// A form's draft holds an instant as a calendar date and a separate time.
	const isDraftDate =
		FORMATTERS[field] === formatFullDateTime && dateSchema.safeParse(value).success;
	return isDraftDate ? formatDate(value) : formatPlainValue(value);
}

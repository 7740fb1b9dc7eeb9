import { ENTITIES, FREE_TEXT_FIELDS } from '@curvalis/domain/entities';
import { formatAnswer } from '@curvalis/domain/scoring/formatAnswer';
import { formatTotal, formatTotalSuffix } from '@curvalis/domain/scoring/formatTotal';
import { readAnswer } from '@curvalis/domain/scoring/readAnswer';
import { listScales } from '@curvalis/domain/scoring/scales';
import { scoreEvaluation } from '@curvalis/domain/scoring/scoreEvaluation';
import { formatFieldValue, formatPlainValue } from '@/lib/records/formatFieldValue';
import { formatSeriesTitle } from '@/lib/evaluations/formatSeries';
import { i18n } from '@/lib/i18n';
import { en } from '@/locales/en';

/** In display order. A field without a label, such as an id, is never shown. */
const DISPLAYED_FIELDS = Object.keys(en.fields.labels);
const UNLABELLED_FIELDS = [...FREE_TEXT_FIELDS, 'message'];

/** Returns the user's name for a field or a field group, such as "Birth date" or "Prescription". */
export function getFieldLabel(field) {
	return i18n.t(`fields.labels.${field}`);
}

/** Incomplete or invalid answers have no result. */
function listResultRows(template, answers) {
	const result = scoreEvaluation(template, answers);
	if (result.errors.length > 0) return [];
	return listScales(template).map((scale) => {
		const subscale = result.subscales.find(({ key }) => key === scale.key);
		const { total, band } = subscale ?? result;
		const suffix = formatTotalSuffix(template, subscale?.key);
		const parts =
			total === null ? [] : [formatTotal(scale, total), suffix, band && `· ${band.label}`];
		return {
			key: subscale ? `subscales.${subscale.key}` : 'total',
			label: formatSeriesTitle({ template, label: subscale && scale.label }),
			text: parts.filter(Boolean).join(' '),
		};
	});
}

function listAnswerRows(answers, template) {
	// An older app may lack the template of a colleague's evaluation.
	if (!template) {
		return Object.entries(answers).map(([key, answer]) => ({
			key: `answers.${key}`,
			label: key,
			text: formatPlainValue(answer),
		}));
	}
	const itemRows = template.items.map((item) => ({
		key: `answers.${item.key}`,
		label: item.label,
		text: readAnswer(item, answers).errorCode
			? formatPlainValue(answers[item.key])
			: (formatAnswer(item, answers[item.key]) ?? ''),
	}));
	return [...listResultRows(template, answers), ...itemRows];
}

/**
 * Returns `{ key, label, text }` for each labelled field of `entity` in `values`: a whole record,
 * a payload or a draft. `text` is '' for an empty field. `answers` gives a row per result and per
 * item. `context` is `{ getMemberName, template }`.
 */
export function listFieldRows(entity, values, context) {
	// The draft of a report is not a record, so it has no schema.
	if (entity === 'report') {
		return [{ key: 'message', label: getFieldLabel('message'), text: values.selection.message }];
	}
	const { shape } = ENTITIES[entity].schema;
	const fields = DISPLAYED_FIELDS.filter((field) => field in shape && values[field] !== undefined);
	return fields.flatMap((field) =>
		field === 'answers'
			? listAnswerRows(values.answers, context.template)
			: {
					key: field,
					label: getFieldLabel(field),
					text: formatFieldValue(entity, field, values[field], context),
				},
	);
}

/** Returns the filled `rows` as plain text. A single free text needs no label. */
export function formatFieldRows(rows, separator = '\n') {
	const filledRows = rows.filter(({ text }) => text !== '');
	if (filledRows.length === 1 && UNLABELLED_FIELDS.includes(filledRows[0].key))
		return filledRows[0].text;
	return filledRows.map(({ label, text }) => `${label}: ${text}`).join(separator);
}

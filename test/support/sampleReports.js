import { randomUUID } from 'node:crypto';
import { buildReport } from '@curvalis/domain/reports/buildReport';
import { buildReportHtml } from '@curvalis/domain/reports/buildReportHtml';
import { listReportItems, REPORT_ENTITIES } from '@curvalis/domain/reports/reportItems';
import { computeEvaluationFields } from '@curvalis/domain/scoring/computeEvaluationFields';
import { loadCatalogue } from '@curvalis/server/catalogue/loadCatalogue';
import { PALETTES } from '../../mobile/constants/palette.js';
import { formatLetter } from '../../mobile/lib/reports/formatLetter.js';
import { buildPatient } from './factories.js';

const PATIENT_ID = '00000000-0000-4000-8000-00003f9a2c41';

export const catalogue = loadCatalogue();

/** Returns an evaluation of `template` at 09:30, local time, on `day` (`YYYY-MM-DD`). */
export function buildResult(template, day, answers, overrides) {
	return {
		templateId: template.id,
		templateVersion: template.version,
		date: new Date(`${day}T09:30`).toISOString(),
		answers,
		...computeEvaluationFields(template, answers),
		...overrides,
	};
}

function addRecordFields(values) {
	return { id: randomUUID(), patientId: PATIENT_ID, createdAt: '2027-01-06T12:00:00Z', ...values };
}

/**
 * Returns the HTML of a report, dated 8 Jan 2027, on `records`: payloads by entity. Those with
 * `isOmitted` are not selected, and a photo has `base64`. `templates` add to the catalogue.
 */
export function buildSampleHtml({ patient, records = {}, templates = [], selection, letterhead }) {
	const membership = { role: 'owner' };
	const recordsByEntity = Object.fromEntries(
		REPORT_ENTITIES.map((entity) => [entity, (records[entity] ?? []).map(addRecordFields)]),
	);
	const selectedRecords = Object.values(recordsByEntity)
		.flat()
		.filter(({ isOmitted }) => !isOmitted);
	const report = buildReport({
		membership,
		patient: { id: PATIENT_ID, ...buildPatient(patient) },
		items: listReportItems({
			membership,
			patientId: PATIENT_ID,
			recordsByEntity,
			currentDate: '2027-01-08',
		}),
		selection: {
			recordIds: selectedRecords.map(({ id }) => id),
			includesIdentity: true,
			includesAllergies: true,
			includesAnswers: true,
			message: '',
			...selection,
		},
		getTemplate: (templateId, version) =>
			catalogue.getTemplate(templateId, version) ?? templates.find(({ id }) => id === templateId),
	});
	const letter = formatLetter(report, {
		practiceName: 'Riverside Practice',
		author: { displayName: 'Dr Sofia Marin', profession: 'physician' },
		getMemberName: () => 'Jonas Lind',
		now: new Date('2027-01-08T09:42'),
		photoFiles: report.photos.map(({ mime, base64 }) => ({ mime, base64 })),
		...letterhead,
	});
	return buildReportHtml(letter, PALETTES.light);
}

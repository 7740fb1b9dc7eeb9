import { getAge } from '@curvalis/domain/patients/age';
import { isPatientStub } from '@curvalis/domain/patients/patientStub';
import { format } from 'date-fns';
import { ALLERGY_TONES } from '@/constants/tones';
import { formatDate, formatIsoDate, formatTime } from '@/lib/formatDate';
import { formatProfession } from '@/lib/spaces/formatMember';
import { formatPatientName } from '@/lib/patients/formatPatient';
import { formatEvaluationTitle } from '@/lib/evaluations/formatSeries';
import { i18n } from '@/lib/i18n';
import {
	formatConsultationSection,
	formatNoteSection,
	formatPhotoSections,
	formatTreatmentSections,
} from '@/lib/reports/formatRecordSections';
import { formatScoreSection } from '@/lib/reports/formatScoreSection';
import { formatSummarySections } from '@/lib/reports/formatSummarySections';

/** Returns "Report 8 Jan 2027 at 09.42". It names the file, so it says nothing of the content. */
function formatReportTitle(now) {
	return i18n.t('reports.fileTitle', { date: formatDate(now), time: format(now, 'HH.mm') });
}

function formatIdentity(patient, currentDate) {
	const name = formatPatientName(patient);
	if (isPatientStub(patient)) {
		return { name, fields: [{ value: i18n.t('reports.letter.identityOmitted') }] };
	}

	const birthDate = formatDate(patient.birthDate);
	const age = getAge(patient.birthDate, currentDate);
	const fields = [
		{ label: i18n.t('fields.labels.birthDate'), value: birthDate },
		{
			label: i18n.t('reports.letter.age'),
			value: i18n.t(`reports.letter.ageValue.${age.unit}`, { count: age.value }),
		},
		{ label: i18n.t('fields.labels.sex'), value: i18n.t(`patients.sex.${patient.sex}`) },
		{ label: i18n.t('fields.labels.recordNumber'), value: patient.recordNumber },
	];
	const identifiers = [i18n.t('reports.letter.born', { date: birthDate }), patient.recordNumber];
	return {
		name,
		fields: fields.filter(({ value }) => value),
		identifiers: identifiers.filter(Boolean).join(' · '),
	};
}

function formatAllergies({ status, names }) {
	return {
		text: i18n.t(`patients.allergies.${status}`, { allergies: names.join(', ') }),
		tone: ALLERGY_TONES[status],
	};
}

function formatLatestAlerts({ results: [{ evaluation, template }] }) {
	const title = formatEvaluationTitle(evaluation, template);
	const date = formatDate(evaluation.date);
	return evaluation.alerts.map((label) => ({
		text: i18n.t('reports.letter.scoreAlert', { title, date, label }),
		tone: 'destructive',
	}));
}

function formatAuthor(author) {
	const profession = author.profession !== 'other' && formatProfession(author);
	return [author.displayName, profession].filter(Boolean).join(', ');
}

/**
 * Returns the text of a `buildReport` result as the letter that `buildReportHtml` lays out.
 * `photoFiles` has the `{ mime, base64 }` of each of the report's photos.
 */
export function formatLetter(report, { practiceName, author, now, getMemberName, photoFiles }) {
	const currentDate = formatIsoDate(now);
	const date = formatDate(now);
	const signer = formatAuthor(author);
	const { allergies, message, scoreGroups, includesAnswers } = report;
	const sections = [
		...report.consultations.map((record) => formatConsultationSection(record, getMemberName)),
		...formatTreatmentSections(report.treatments, currentDate),
		...formatSummarySections(scoreGroups),
		...scoreGroups.map((group) => formatScoreSection(group, { includesAnswers, getMemberName })),
		...report.notes.map((note) => formatNoteSection(note, getMemberName)),
		...formatPhotoSections(report.photos, photoFiles),
	];
	// Alerts are repeated on the first page, unless their score is all that the letter holds.
	const alerts = sections.length > 1 || message ? scoreGroups.flatMap(formatLatestAlerts) : [];

	return {
		language: i18n.language,
		fileTitle: formatReportTitle(now),
		title: i18n.t('reports.letter.title'),
		date,
		practiceName,
		author: signer,
		patient: formatIdentity(report.patient, currentDate),
		banners: allergies ? [formatAllergies(allergies), ...alerts] : alerts,
		message,
		sections,
		signature: i18n.t('reports.letter.preparedBy', { signer, date, time: formatTime(now) }),
		footer: i18n.t('reports.letter.footer', { date, practiceName }),
		formatContinuedTitle: (title) => i18n.t('reports.letter.continued', { title }),
		formatPageLabel: (pageNumber, pageCount) =>
			i18n.t('reports.letter.page', { pageNumber, pageCount }),
	};
}

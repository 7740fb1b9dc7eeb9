import { getTreatmentPhase, groupTreatments } from '@curvalis/domain/treatments/treatmentPhase';
import upperFirst from 'lodash/upperFirst.js';
import { formatDate, formatTime } from '@/lib/formatDate';
import { i18n } from '@/lib/i18n';

export function formatConsultationSection({ date, reason, note, authorId }, getMemberName) {
	const name = getMemberName(authorId);
	return {
		title: i18n.t('reports.letter.consultation', { date: formatDate(date) }),
		subtitle: i18n.t('reports.letter.seenBy', { time: formatTime(date), name }),
		elements: note
			? [
					{ type: 'subheading', text: reason },
					{ type: 'paragraph', text: note },
				]
			: [{ type: 'paragraph', text: reason || i18n.t('consultations.noText') }],
	};
}

export function formatNoteSection({ createdAt, text, authorId }, getMemberName) {
	const name = getMemberName(authorId);
	return {
		title: i18n.t('reports.letter.note', { date: formatDate(createdAt) }),
		subtitle: i18n.t('reports.letter.writtenBy', { time: formatTime(createdAt), name }),
		elements: [{ type: 'paragraph', text }],
	};
}

/** A letter is read long after it is written, so every date has its year. */
function formatTreatmentRow(treatment, currentDate) {
	const { drugName, dose, route, frequency, startDate, endDate } = treatment;
	const period = i18n.t(`reports.letter.periods.${getTreatmentPhase(treatment, currentDate)}`, {
		context: endDate ? 'withEnd' : undefined,
		start: formatDate(startDate),
		end: endDate && formatDate(endDate),
	});
	const detailCells = [dose, route, frequency, period].map((text) => ({ text }));
	return [{ text: upperFirst(drugName), isBold: true }, ...detailCells];
}

/** Returns a section for the active treatments and another for the stopped, where there are any. */
export function formatTreatmentSections(treatments, currentDate) {
	const columns = [
		{ title: i18n.t('fields.labels.drugName'), weight: 30 },
		{ title: i18n.t('fields.labels.dose'), weight: 15 },
		{ title: i18n.t('fields.labels.route'), weight: 15 },
		{ title: i18n.t('fields.labels.frequency'), weight: 21 },
		{ title: i18n.t('reports.letter.period'), weight: 22 },
	];
	return Object.entries(groupTreatments(treatments, currentDate))
		.filter(([, group]) => group.length > 0)
		.map(([status, group]) => ({
			title: i18n.t(`reports.letter.${status}Treatments`),
			elements: [
				{ type: 'table', columns, rows: group.map((row) => formatTreatmentRow(row, currentDate)) },
			],
		}));
}

export function formatPhotoSections(attachments, photoFiles) {
	if (attachments.length === 0) return [];
	const photos = attachments.map(({ title, createdAt }, index) => ({
		...photoFiles[index],
		title,
		caption: i18n.t('reports.letter.photoAdded', { date: formatDate(createdAt) }),
	}));
	return [{ title: i18n.t('reports.items.attachment'), elements: [{ type: 'photos', photos }] }];
}

import orderBy from 'lodash/orderBy.js';
import { isImage } from '../attachments/fileTypes.js';
import { groupEvaluations } from '../evaluations/groupEvaluations.js';
import { compareByClinicalDate } from '../patients/clinicalOrder.js';
import { canViewRecord } from '../permissions/filterRecord.js';
import { groupTreatments, isTreatmentActive } from '../treatments/treatmentPhase.js';

export const REPORT_ENTITIES = ['consultation', 'evaluation', 'treatment', 'note', 'attachment'];
export const MAX_REPORT_MESSAGE_LENGTH = 5000;

// Together they bound the memory that printing takes. 1,000 pixels print at 300 per inch.
export const MAX_REPORT_PHOTO_COUNT = 12;
export const REPORT_PHOTO_SIDE = 1000;

/**
 * Returns, by entity and newest first, those of `recordsByEntity` that `membership` may put in a
 * report on `patientId`. Active treatments precede the others, and attachments are images.
 */
export function listReportItems({ membership, patientId, recordsByEntity, currentDate }) {
	const listVisible = (entity) =>
		recordsByEntity[entity].filter(
			(record) => record.patientId === patientId && canViewRecord(membership, entity, record),
		);
	const sortByCreation = (records) => orderBy(records, ['createdAt', 'id'], ['desc', 'desc']);
	const { active, stopped } = groupTreatments(listVisible('treatment'), currentDate);
	return {
		consultation: listVisible('consultation').sort(compareByClinicalDate).reverse(),
		evaluation: listVisible('evaluation').sort(compareByClinicalDate).reverse(),
		treatment: [...active, ...stopped],
		note: sortByCreation(listVisible('note')),
		attachment: sortByCreation(listVisible('attachment').filter(isImage)),
	};
}

function filterByIds(records, ids) {
	return records.filter(({ id }) => ids.includes(id));
}

function listPreselectedRecords(items, { consultationId, evaluationId, currentDate, getTemplate }) {
	if (evaluationId) return filterByIds(items.evaluation, [evaluationId]);

	const treatments = items.treatment.filter((record) => isTreatmentActive(record, currentDate));
	const consultation = items.consultation.find(({ id }) => id === consultationId);
	if (consultation) {
		const evaluations = filterByIds(items.evaluation, consultation.evaluationIds);
		const photos = filterByIds(items.attachment, consultation.attachmentIds);
		return [
			consultation,
			...evaluations,
			...treatments,
			...photos.slice(0, MAX_REPORT_PHOTO_COUNT),
		];
	}

	const groups = groupEvaluations(items.evaluation, getTemplate);
	const latestEvaluations = groups.map((group) => group.evaluations.at(-1));
	return [...items.consultation.slice(0, 1), ...latestEvaluations, ...treatments];
}

/**
 * Returns the initial choices among the `items` of `listReportItems`, for a report on the
 * `evaluationId` or the `consultationId` of `context`, or else on the whole record.
 */
export function getDefaultSelection(items, context) {
	return {
		recordIds: listPreselectedRecords(items, context).map(({ id }) => id),
		includesIdentity: true,
		includesAllergies: true,
		includesAnswers: true,
		message: '',
	};
}

/** Returns `report_empty` or `report_photo_limit` if `selection` cannot be printed, else null. */
export function getSelectionErrorCode(items, { recordIds, message }) {
	const countSelected = (entity) => filterByIds(items[entity], recordIds).length;
	if (countSelected('attachment') > MAX_REPORT_PHOTO_COUNT) return 'report_photo_limit';
	const hasContent = message.trim() !== '' || REPORT_ENTITIES.some(countSelected);
	return hasContent ? null : 'report_empty';
}

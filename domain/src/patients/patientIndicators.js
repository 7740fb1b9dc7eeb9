import { getEvaluationsNeedingReview } from './getEvaluationsNeedingReview.js';
import { getLastConsultationDate } from './getLastConsultationDate.js';
import { getPatientPriority } from './getPatientPriority.js';

/** Returns `{ priority, needsReview }` for one patient's `evaluations`. */
export function getPatientFlags(evaluations, getTemplate) {
	return {
		priority: getPatientPriority(evaluations),
		needsReview: getEvaluationsNeedingReview(evaluations, getTemplate).length > 0,
	};
}

/** Maps the id of each evaluated patient to `{ priority, needsReview }`. */
export function getFlagsByPatientId(evaluations, getTemplate) {
	return summarizeByPatientId(evaluations, (group) => getPatientFlags(group, getTemplate));
}

/** Maps the id of each patient with a consultation to the instant of the latest one. */
export function getLastConsultationDatesByPatientId(consultations) {
	return summarizeByPatientId(consultations, getLastConsultationDate);
}

/** Returns the patients under each list filter. `review` overlaps the two priorities. */
export function groupPatientsByFilter(patients, flagsByPatientId) {
	const groups = { all: patients, high: [], low: [], review: [] };
	for (const patient of patients) {
		const flags = flagsByPatientId.get(patient.id);
		if (flags && flags.priority !== 'none') {
			groups[flags.priority].push(patient);
		}
		if (flags?.needsReview) {
			groups.review.push(patient);
		}
	}
	return groups;
}

function summarizeByPatientId(records, summarizeRecords) {
	const recordsByPatientId = new Map();
	for (const record of records) {
		if (!recordsByPatientId.has(record.patientId)) {
			recordsByPatientId.set(record.patientId, []);
		}
		recordsByPatientId.get(record.patientId).push(record);
	}
	return new Map(
		[...recordsByPatientId].map(([patientId, group]) => [patientId, summarizeRecords(group)]),
	);
}

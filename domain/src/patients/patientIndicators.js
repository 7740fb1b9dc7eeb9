import { getEvaluationsNeedingReview } from './getEvaluationsNeedingReview.js';
import { getPatientPriority } from './getPatientPriority.js';

/** Returns `{ priority, needsReview }` for one patient's `evaluations`. */
export function getPatientFlags(evaluations, getTemplate) {
	return {
		priority: getPatientPriority(evaluations),
		needsReview: getEvaluationsNeedingReview(evaluations, getTemplate).length > 0,
	};
}

/**
 * Returns `getFlagsByPatientId(evaluationsByPatientId)`, which takes and returns a Map. It computes
 * a patient's flags again only when their array of evaluations is a new one.
 */
export function createFlagSelector(getTemplate) {
	const flagsByEvaluations = new WeakMap();

	return function getFlagsByPatientId(evaluationsByPatientId) {
		const flagsByPatientId = new Map();
		evaluationsByPatientId.forEach((evaluations, patientId) => {
			if (!flagsByEvaluations.has(evaluations)) {
				flagsByEvaluations.set(evaluations, getPatientFlags(evaluations, getTemplate));
			}
			flagsByPatientId.set(patientId, flagsByEvaluations.get(evaluations));
		});
		return flagsByPatientId;
	};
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

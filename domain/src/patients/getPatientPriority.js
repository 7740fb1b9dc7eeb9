import { findLatestRecord } from './clinicalOrder.js';

/**
 * Returns 'none', 'low' or 'high': the band priority of one patient's latest evaluation.
 * An evaluation without a band has a null `bandPriority` and leaves the priority unchanged.
 */
export function getPatientPriority(evaluations) {
	const bandedEvaluations = evaluations.filter((evaluation) => evaluation.bandPriority);
	return findLatestRecord(bandedEvaluations)?.bandPriority ?? 'none';
}

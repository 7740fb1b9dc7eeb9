import { findLatestRecord } from './clinicalOrder.js';

/** Returns the instant of one patient's latest consultation, or null if there is none. */
export function getLastConsultationDate(consultations) {
	return findLatestRecord(consultations)?.date ?? null;
}

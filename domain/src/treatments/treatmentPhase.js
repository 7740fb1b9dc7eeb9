import orderBy from 'lodash/orderBy.js';

/** Returns 'planned', 'ongoing', 'ended' or 'stopped' on `currentDate` (`YYYY-MM-DD`). */
export function getTreatmentPhase({ status, startDate, endDate }, currentDate) {
	if (status === 'stopped') return 'stopped';
	if (endDate !== null && endDate < currentDate) return 'ended';
	return startDate > currentDate ? 'planned' : 'ongoing';
}

/** A planned treatment counts as active, so that it is listed and checked before its first dose. */
export function isTreatmentActive(treatment, currentDate) {
	return ['planned', 'ongoing'].includes(getTreatmentPhase(treatment, currentDate));
}

/** Returns `{ active, stopped }`, each with the most recent treatment first. */
export function groupTreatments(treatments, currentDate) {
	const active = treatments.filter((treatment) => isTreatmentActive(treatment, currentDate));
	const stopped = treatments.filter((treatment) => !isTreatmentActive(treatment, currentDate));
	const getLastDate = ({ startDate, endDate }) => endDate ?? startDate;
	return {
		active: orderBy(active, ['startDate', 'drugName'], ['desc', 'asc']),
		stopped: orderBy(stopped, [getLastDate, 'drugName'], ['desc', 'asc']),
	};
}

/** Returns `treatment` stopped on `currentDate`. One that never started has no end date. */
export function stopTreatment(treatment, currentDate) {
	const { startDate, endDate } = treatment;
	const lastDate = endDate !== null && endDate < currentDate ? endDate : currentDate;
	return { ...treatment, status: 'stopped', endDate: startDate > currentDate ? null : lastDate };
}

/** After a break, resuming starts a new course, so that the record still shows the break. */
export function isResumedAsNewCourse({ endDate }, currentDate) {
	return endDate !== null && endDate < currentDate;
}

/** Returns `treatment` active again on `currentDate`. Only a future end date is kept. */
export function resumeTreatment(treatment, currentDate) {
	const startDate = isResumedAsNewCourse(treatment, currentDate)
		? currentDate
		: treatment.startDate;
	const isEndInFuture = treatment.endDate !== null && treatment.endDate > currentDate;
	return {
		...treatment,
		status: 'active',
		startDate,
		endDate: isEndInFuture ? treatment.endDate : null,
	};
}

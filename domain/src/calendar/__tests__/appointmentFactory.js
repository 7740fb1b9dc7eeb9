/** Returns the instant of the local `time` (HH:mm) on `date`. */
export function buildInstant(time, date = '2027-01-08') {
	return new Date(`${date}T${time}`).toISOString();
}

/** Returns a half-hour appointment whose id is its local `time`, with a patient of its own. */
export function buildAppointmentAt(time, { date, ...overrides } = {}) {
	const id = overrides.id ?? time;
	return {
		id,
		patientId: `patient-${id}`,
		practitionerId: 'sofia',
		start: buildInstant(time, date),
		durationMin: 30,
		...overrides,
	};
}

export function listIds(appointments) {
	return appointments.map(({ id }) => id);
}

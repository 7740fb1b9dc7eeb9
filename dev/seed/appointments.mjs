import { getInstant } from '@curvalis/domain/calendar/localTime';
import { addBusinessDays, format } from 'date-fns';
import { getPatientId } from './patients.mjs';
import { getPastInstant } from './seedValues.mjs';

/** By working days from today: time, minutes, patient key, practitioner's login or null, note. */
const SCHEDULE = {
	'-66': [['09:30', 30, 'moreau', 'owner', 'Mood review']],
	'-36': [
		['09:30', 30, 'moreau', 'owner', 'Mood review'],
		['10:15', 45, 'moreau', 'member', 'Balance programme, last session'],
	],
	'-4': [
		['08:30', 15, 'oliveira', 'readonly', 'Blood test'],
		['09:00', 30, 'rahman', 'owner', 'Blood pressure review'],
		['09:30', 45, 'bauer', 'member', 'Knee rehabilitation, week 6'],
		['10:00', 30, 'varga', 'owner', 'Hand eczema'],
		['11:00', 45, 'zhang', 'owner', 'Diabetes annual review'],
		['14:30', 45, 'walsh', 'member', 'Lower back exercises'],
	],
	'-3': [
		['08:30', 30, 'svoboda', 'owner', 'Cough for three weeks'],
		['10:30', 45, 'reyes', 'member', 'Hip rehabilitation'],
		['14:00', 60, 'thompson', 'owner', 'Visit at Willow Court'],
		['16:00', 20, 'rossi', 'owner', 'Earache'],
	],
	'-2': [
		['09:30', 45, 'moreau', 'owner', 'Mood review'],
		['10:30', 15, 'weiss', 'readonly', 'Dressing change'],
		['11:00', 30, 'schmidt-anna', 'owner', 'Medication review'],
		['11:30', 30, 'schmidt-karl', 'owner', 'Medication review'],
		['15:00', 45, 'odegaard', 'member', 'Shoulder mobility'],
	],
	'-1': [
		['09:00', 45, 'papadakis', 'member', 'Falls assessment at home'],
		['10:00', 30, 'santos', 'owner', 'Postnatal follow-up'],
		['13:30', 30, 'singh', 'owner', 'Anticoagulation review'],
		['16:30', 30, 'toth', 'member', 'Ankle sprain'],
	],
	0: [
		['08:30', 45, 'bauer', 'member', 'Knee rehabilitation, week 7'],
		['09:30', 30, 'adeyemi', 'owner', 'Back pain review'],
		['10:30', 30, 'haddad', 'owner', 'Home visit'],
		['11:30', 20, 'costa', 'owner', '9-month check'],
		['14:00', 30, 'kowalski', 'owner', 'First visit'],
		['14:15', 30, 'quinn', 'owner', 'Urgent: mood has worsened'],
		['16:00', 15, 'weiss', 'readonly', 'Dressing change'],
	],
	1: [
		['08:30', 15, 'virtanen', 'readonly', 'Blood test'],
		['09:00', 30, 'oliveira', 'owner', 'Kidney results'],
		['10:00', 45, 'walsh', 'member', 'Lower back exercises'],
		['11:00', 30, 'okafor', 'owner', 'Anxiety review'],
		['15:00', 30, 'silva', null, 'First visit'],
	],
	2: [
		['09:00', 30, 'petrov', 'owner', 'Weight review'],
		['10:30', 45, 'reyes', 'member', 'Hip rehabilitation'],
		['14:00', 30, 'traore', 'owner', 'Mood review'],
	],
	3: [
		['09:30', 30, 'patel', 'owner', 'Stress follow-up'],
		['11:00', 30, 'yilmaz', 'owner', 'First visit'],
		['15:00', 45, 'odegaard', 'member', 'Shoulder mobility'],
	],
	4: [
		['09:00', 60, 'papadakis', 'member', 'Walking frame fitting'],
		['10:00', 30, 'vandenberg', 'owner', 'ECG and pulse check'],
	],
	5: [['09:15', 45, 'bauer', 'member', 'Knee rehabilitation, discharge']],
	8: [['09:30', 45, 'moreau', 'owner', 'Mood review, with her daughter']],
};

const UNSCHEDULED_VISIT_TIME = '15:20';

/** Returns the instant of a visit `dayCount` days ago, at the time of the first appointment. */
export function getVisitInstant(patientKey, dayCount) {
	const firstAppointment = Object.keys(SCHEDULE)
		.toSorted((first, second) => first - second)
		.flatMap((dayOffset) => SCHEDULE[dayOffset])
		.find(([, , key]) => key === patientKey);
	return getPastInstant(dayCount, firstAppointment?.[0] ?? UNSCHEDULED_VISIT_TIME);
}

export function buildAppointments({ users }) {
	return Object.entries(SCHEDULE).flatMap(([dayOffset, rows]) => {
		const date = format(addBusinessDays(new Date(), Number(dayOffset)), 'yyyy-MM-dd');
		return rows.map(([time, durationMin, patientKey, login, note]) => ({
			entity: 'appointment',
			key: `${patientKey}/${dayOffset}/${time}`,
			createdAt: getPastInstant(120),
			payload: {
				patientId: getPatientId(patientKey),
				start: getInstant(date, time),
				durationMin,
				note,
				practitionerId: login && users[login].id,
			},
		}));
	});
}

import { format } from 'date-fns';
import { listFreeStarts } from '../listFreeStarts.js';
import { buildAppointmentAt, buildInstant } from './appointmentFactory.js';

function listFreeTimes(appointments, { durationMin = 30, now = '07:00' } = {}) {
	const candidate = { patientId: 'moreau', practitionerId: 'sofia', durationMin };
	const day = { date: '2027-01-08', currentTime: buildInstant(now) };
	return listFreeStarts(appointments, candidate, day).map((start) => format(start, 'HH:mm'));
}

test('an empty day offers the half hours from now that end by 19:00', () => {
	expect(listFreeTimes([], { now: '17:10' })).toEqual(['17:30', '18:00', '18:30']);
});

test('the end of an appointment is offered between the half hours', () => {
	const times = listFreeTimes([buildAppointmentAt('08:00', { durationMin: 50 })]);

	expect(times.slice(0, 2)).toEqual(['08:50', '09:00']);
});

test('a gap shorter than the duration is not offered', () => {
	const appointments = [buildAppointmentAt('08:00'), buildAppointmentAt('09:00')];

	expect(listFreeTimes(appointments, { durationMin: 45 })[0]).toBe('09:30');
});

test('a time at which only a colleague is busy is offered', () => {
	expect(listFreeTimes([buildAppointmentAt('08:00', { practitionerId: 'jonas' })])[0]).toBe(
		'08:00',
	);
});

test('a time at which the patient sees a colleague is not offered', () => {
	const appointment = buildAppointmentAt('08:00', { practitionerId: 'jonas', patientId: 'moreau' });

	expect(listFreeTimes([appointment])[0]).toBe('08:30');
});

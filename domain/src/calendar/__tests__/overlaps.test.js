import fc from 'fast-check';
import { getDateInterval } from '../localTime.js';
import { findOverlaps, getOverlappingIds } from '../overlaps.js';
import { listAppointmentsInInterval } from '../selectAppointments.js';
import { buildAppointmentAt, listIds } from './appointmentFactory.js';

const booked = buildAppointmentAt('09:00');

test.each([
	['starts during it', buildAppointmentAt('09:29')],
	['ends during it', buildAppointmentAt('08:31')],
	['contains it', buildAppointmentAt('08:00', { durationMin: 120 })],
	['began the day before', buildAppointmentAt('22:00', { date: '2027-01-07', durationMin: 720 })],
	[
		'books its patient with a colleague',
		buildAppointmentAt('09:15', { practitionerId: 'jonas', patientId: booked.patientId }),
	],
])('an appointment overlaps a candidate that %s', (_description, candidate) => {
	expect(findOverlaps([booked], candidate)).toEqual([booked]);
});

test.each([
	['starts at its end', buildAppointmentAt('09:30')],
	['ends at its start', buildAppointmentAt('08:30')],
	['has another practitioner', buildAppointmentAt('09:15', { practitionerId: 'jonas' })],
	['has no practitioner', buildAppointmentAt('09:15', { practitionerId: null })],
	['is its own edit', buildAppointmentAt('09:15', { id: booked.id })],
])('an appointment does not overlap a candidate that %s', (_description, candidate) => {
	expect(findOverlaps([booked], candidate)).toEqual([]);
});

test('two simultaneous appointments without a practitioner overlap', () => {
	const unassigned = buildAppointmentAt('09:00', { practitionerId: null });
	const candidate = buildAppointmentAt('09:15', { practitionerId: null });

	expect(findOverlaps([unassigned], candidate)).toEqual([unassigned]);
});

test('getOverlappingIds agrees with findOverlaps on any schedule', () => {
	const entryArbitrary = fc.record({
		time: fc.constantFrom('09:00', '09:15', '09:30', '10:00', '10:45', '12:00'),
		durationMin: fc.constantFrom(15, 30, 90),
		practitionerId: fc.constantFrom('sofia', 'jonas', null),
		patientId: fc.constantFrom('moreau', 'bauer', 'haddad', 'costa'),
	});

	fc.assert(
		fc.property(fc.array(entryArbitrary), (entries) => {
			const appointments = listAppointmentsInInterval(
				entries.map(({ time, ...values }, index) =>
					buildAppointmentAt(time, { ...values, id: String(index) }),
				),
				getDateInterval('2027-01-08'),
			);
			const expectedAppointments = appointments.filter(
				(appointment) => findOverlaps(appointments, appointment).length > 0,
			);

			expect(getOverlappingIds(appointments)).toEqual(new Set(listIds(expectedAppointments)));
		}),
	);
});

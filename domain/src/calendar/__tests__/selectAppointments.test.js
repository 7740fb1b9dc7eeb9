import { groupAppointmentsByDate, partitionAppointments } from '../selectAppointments.js';
import { buildAppointmentAt, buildInstant, listIds } from './appointmentFactory.js';

const DATES = ['2027-01-08', '2027-01-09'];

describe('groupAppointmentsByDate', () => {
	test('lists only the appointments of a date, earliest first', () => {
		const appointments = [
			buildAppointmentAt('14:00'),
			buildAppointmentAt('10:00', { date: '2027-01-07' }),
			buildAppointmentAt('09:00'),
		];

		const groups = groupAppointmentsByDate(appointments, DATES);

		expect(listIds(groups['2027-01-08'])).toEqual(['09:00', '14:00']);
	});

	test('lists an appointment that spans midnight under both dates', () => {
		const appointment = buildAppointmentAt('23:45');

		expect(groupAppointmentsByDate([appointment], DATES)).toEqual({
			'2027-01-08': [appointment],
			'2027-01-09': [appointment],
		});
	});

	test('leaves an appointment that ends at midnight out of the next date', () => {
		const groups = groupAppointmentsByDate([buildAppointmentAt('23:30')], DATES);

		expect(groups['2027-01-09']).toEqual([]);
	});
});

describe('partitionAppointments', () => {
	const appointments = ['11:00', '08:00', '10:00', '09:00'].map((time) => buildAppointmentAt(time));

	test('upcoming starts with the appointment in progress', () => {
		const { upcoming } = partitionAppointments(appointments, buildInstant('10:15'));

		expect(listIds(upcoming)).toEqual(['10:00', '11:00']);
	});

	test('past is ordered latest first', () => {
		const { past } = partitionAppointments(appointments, buildInstant('10:15'));

		expect(listIds(past)).toEqual(['09:00', '08:00']);
	});
});

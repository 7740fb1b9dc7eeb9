import { getWeekLayout } from '../getWeekLayout.js';
import { buildAppointmentAt } from './appointmentFactory.js';

function layOutDay(appointments) {
	return getWeekLayout([{ date: '2027-01-08', appointments }]);
}

test('an empty week spans 08:00 to 18:00', () => {
	expect(layOutDay([]).gridHours).toEqual([8, 10, 12, 14, 16, 18]);
});

test('the grid extends to the whole hours around an early and a late appointment', () => {
	const layout = layOutDay([buildAppointmentAt('06:45'), buildAppointmentAt('19:45')]);

	expect(layout).toMatchObject({ startHour: 6, endHour: 21 });
});

test('simultaneous appointments take the first free column of their group', () => {
	const appointments = ['09:00', '09:15', '09:30', '10:00'].map((time) => buildAppointmentAt(time));

	expect(layOutDay(appointments).blocksByDay[0]).toMatchObject([
		{ columnIndex: 0, columnCount: 2 },
		{ columnIndex: 1, columnCount: 2 },
		{ columnIndex: 0, columnCount: 2 },
		{ columnIndex: 0, columnCount: 1 },
	]);
});

test('an appointment that spans midnight is clipped to each day', () => {
	const appointments = [buildAppointmentAt('23:30', { durationMin: 90 })];

	const { blocksByDay } = getWeekLayout([
		{ date: '2027-01-08', appointments },
		{ date: '2027-01-09', appointments },
	]);

	expect(blocksByDay).toMatchObject([
		[{ startHour: 23.5, endHour: 24 }],
		[{ startHour: 0, endHour: 1 }],
	]);
});

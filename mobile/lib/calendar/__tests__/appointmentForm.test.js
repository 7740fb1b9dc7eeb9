import { restoreTimeZone, setTimeZone } from '../../../../test/support/timeZone.js';
import { createAppointmentFormSchema, getAppointmentFormValues } from '../appointmentForm.js';

beforeEach(() => setTimeZone('Europe/Paris'));
afterEach(restoreTimeZone);

function parseForm(overrides) {
	const values = { date: '2027-01-08', time: '09:00', durationMin: '30', ...overrides };
	return createAppointmentFormSchema().safeParse(values);
}

test('an hour without minutes starts on the hour', () => {
	expect(parseForm({ time: '14' }).data.start).toBe('2027-01-08T13:00:00.000Z');
});

test.each(['', '1', '14:1', '24:00', '12:60', '25'])('the time %j is invalid', (time) => {
	expect(parseForm({ time }).error.issues).toMatchObject([
		{ path: ['time'], message: 'invalid_time' },
	]);
});

test.each(['', '0', '1441', '1.5', '-5', '30abc'])('the duration %j is invalid', (durationMin) => {
	expect(parseForm({ durationMin }).error.issues).toMatchObject([
		{ path: ['durationMin'], message: 'invalid_duration' },
	]);
});

test('an unchanged start in the second occurrence of a repeated hour keeps its instant', () => {
	const appointment = {
		start: '2027-10-31T01:30:00.000Z',
		durationMin: 30,
		practitionerId: null,
		note: '',
	};

	const values = createAppointmentFormSchema(appointment.start).parse(
		getAppointmentFormValues(appointment),
	);

	expect(values).toEqual(appointment);
});

import {
	createConsultationFormSchema,
	getConsultationFormValues,
	getNewConsultationFormValues,
} from '../consultationForm.js';

const NOW = new Date('2027-01-08T10:12:34');
const schema = createConsultationFormSchema({ now: () => NOW });

test('an unchanged new form is dated at the instant it was opened', () => {
	const values = getNewConsultationFormValues(NOW.toISOString());

	expect(schema.parse(values)).toEqual({ date: NOW.toISOString(), reason: '', note: '' });
});

test('a time later than now is refused', () => {
	const values = { ...getNewConsultationFormValues(NOW.toISOString()), time: '10:13' };

	expect(schema.safeParse(values).error.issues).toMatchObject([
		{ path: ['time'], message: 'time_in_future' },
	]);
});

test('a stored date from a clock that is ahead does not block an edit', () => {
	const date = new Date('2027-01-08T11:00').toISOString();

	const values = schema.parse(getConsultationFormValues({ date, reason: '', note: 'Edited' }));

	expect(values.date).toBe(date);
});

test('the first line of the appointment note becomes the reason', () => {
	const appointment = { note: 'Knee review\nBring the X-ray' };

	expect(getNewConsultationFormValues(NOW.toISOString(), appointment).reason).toBe('Knee review');
});

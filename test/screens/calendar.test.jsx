import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildDelete, pullAll, pushChanges, pushRecord } from '../support/changes.js';
import { buildAppointment } from '../support/factories.js';
import { createMember, createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestServices } from '../support/testServices.js';
import { restoreTimeZone, setTimeZone } from '../support/timeZone.js';

// Monday, 08:00 in Paris. The clocks go forward on the Sunday of that week.
const NOW = new Date('2027-03-22T07:00:00Z');

let server;
let owner;
let space;
let patient;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());
beforeEach(async () => {
	setTimeZone('Europe/Paris');
	({ owner, space, patient } = await createPractice(server));
});
afterEach(restoreTimeZone);

function renderCalendar({ user = owner, location = '/calendar' } = {}) {
	const services = createTestServices({ apiUrl: server.url, clock: { now: () => NOW } });
	return renderApp({ server, user, space, services, location });
}

/** Books the patient with the owner at 09:00 today. */
function pushAppointment(overrides) {
	const values = {
		patientId: patient.id,
		practitionerId: owner.user.id,
		start: '2027-03-22T08:00:00Z',
	};
	return pushRecord(
		owner,
		space,
		'appointment',
		buildAppointment({ ...values, note: 'Mood review', ...overrides }),
	);
}

async function pullAppointments() {
	const { records } = await pullAll(owner);
	return records.appointment.filter(({ deletedAt }) => !deletedAt);
}

async function fillNewAppointment({ dayName, time }) {
	await pressButton('New appointment');
	await pressButton(/Moreau, Hélène/);
	await pressButton(/^Date/);
	await pressButton(new RegExp(dayName));
	await fillField('Start time', time);
}

/** Sends the native events of a swipe. WeekCalendar starts on the middle one of its 101 pages. */
async function swipeToNextWeek() {
	const layout = { width: 390, height: 76 };
	const buildScrollEvent = (pageIndex) => ({
		nativeEvent: { contentOffset: { x: pageIndex * layout.width, y: 0 } },
	});
	const strip = await screen.findByTestId('week-strip');
	await fireEventAsync(strip, 'layout', { nativeEvent: { layout } });
	const pager = within(strip).UNSAFE_getByType(ScrollView);
	await fireEventAsync(pager, 'layout', { nativeEvent: { layout } });
	await fireEventAsync.scroll(pager, buildScrollEvent(50));
	await fireEventAsync(pager, 'scrollBeginDrag');
	await fireEventAsync.scroll(pager, buildScrollEvent(51));
}

describe('booking', () => {
	test('09:00 after the clocks go forward is stored as 07:00Z and shown as 09:00', async () => {
		await renderCalendar();
		await fillNewAppointment({ dayName: 'Monday 29 March', time: '0900' });

		await pressButton('Save');

		expect(await screen.findByRole('button', { name: '09:00' })).toBeOnTheScreen();
		await waitFor(async () =>
			expect(await pullAppointments()).toMatchObject([{ start: '2027-03-29T07:00:00.000Z' }]),
		);
	});

	test('a time that the clocks skip is refused', async () => {
		await renderCalendar();
		await fillNewAppointment({ dayName: 'Sunday 28 March', time: '0230' });

		await pressButton('Save');

		expect(await screen.findByText(/This time does not exist/)).toBeOnTheScreen();
		expect(await pullAppointments()).toEqual([]);
	});

	test('an overlapping appointment is saved after a confirmation, and both are marked', async () => {
		await pushAppointment();
		await renderCalendar();
		await fillNewAppointment({ dayName: 'Monday 22 March', time: '0915' });

		await pressButton('Save');
		await pressButton('Book anyway');

		await waitFor(() => expect(screen.getAllByText('Overlap')).toHaveLength(2));
	});

	test('a free time booked offline from the record is listed as upcoming', async () => {
		const { services } = await renderCalendar({ location: `/patient/${patient.id}?tab=calendar` });
		services.network.setOnline(false);
		await pressButton('New appointment');
		await pressControl('radio', '10:30');
		await pressControl('radio', '45 min');

		await pressButton('Save');

		expect(await screen.findByText('10:30–11:15')).toBeOnTheScreen();
		expect(screen.getByText('Upcoming')).toBeOnTheScreen();
	});
});

describe('an appointment', () => {
	let appointment;

	beforeEach(async () => {
		appointment = await pushAppointment();
		await renderCalendar();
		await pressButton(/Mood review/);
	});

	test('is moved by an edit of its time', async () => {
		await pressButton('Edit appointment');
		await fillField('Start time', '915');

		await pressButton('Save');

		await waitFor(async () =>
			expect(await pullAppointments()).toMatchObject([
				{ id: appointment.id, start: '2027-03-22T08:15:00.000Z' },
			]),
		);
	});

	test('is booked again by a save after it was cancelled elsewhere', async () => {
		await pressButton('Edit appointment');
		await fillField('Note', 'Bring the X-ray');
		await pushChanges(owner, [buildDelete('appointment', appointment)]);
		await screen.findByText('This appointment was cancelled');

		await pressButton('Save');

		await waitFor(async () =>
			expect(await pullAppointments()).toMatchObject([{ note: 'Bring the X-ray' }]),
		);
	});

	test('is deleted by a confirmed cancellation', async () => {
		await pressButton('Cancel appointment');
		await screen.findByText('Cancel this appointment?');

		await pressButton('Cancel appointment');

		expect(await screen.findByText('No appointments on this day')).toBeOnTheScreen();
		await waitFor(async () => expect(await pullAppointments()).toEqual([]));
	});

	test('opens the record', async () => {
		await pressButton('Open record');

		expect(await screen.findByRole('heading', { name: 'Moreau, Hélène' })).toBeOnTheScreen();
	});

	test('starts a consultation with its note as the reason', async () => {
		await pressButton('Start consultation');

		expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Mood review');
	});
});

describe('views', () => {
	test('Mine lists only the appointments assigned to the user', async () => {
		await pushAppointment();
		await pushAppointment({ practitionerId: null, note: 'Blood test' });
		await renderCalendar();
		await screen.findByText('Blood test');

		await pressControl('radio', 'Mine');

		await waitFor(() => expect(screen.queryByText('Blood test')).not.toBeOnTheScreen());
		expect(screen.getByText('Mood review')).toBeOnTheScreen();
	});

	test('Week lists the appointments up to local midnight on Sunday', async () => {
		await pushAppointment({ start: '2027-03-28T21:30:00Z', note: 'Sunday night' });
		await pushAppointment({ start: '2027-03-28T22:00:00Z', note: 'Next Monday' });
		await renderCalendar();

		await pressControl('radio', 'Week');

		expect(await screen.findByText('Sunday night')).toBeOnTheScreen();
		expect(screen.queryByText('Next Monday')).toBeNull();
	});

	test('a swipe of the week strip shows the same weekday of the next week', async () => {
		await pushAppointment({ start: '2027-03-31T08:00:00Z' });
		await renderCalendar({ location: '/calendar?date=2027-03-24' });

		await swipeToNextWeek();

		expect(await screen.findByText('Mood review')).toBeOnTheScreen();
	});
});

describe('permissions', () => {
	test('a member without view on calendar has no Calendar tab', async () => {
		const user = await createMember(server, space, { identity: 'view' });

		await renderCalendar({ user, location: '/patients' });

		expect(await screen.findByLabelText('More')).toBeOnTheScreen();
		expect(screen.queryByLabelText('Calendar')).toBeNull();
	});

	test('a member with only view on calendar sees a pseudonym and no edit controls', async () => {
		await pushAppointment();
		await renderCalendar({ user: await createMember(server, space, { calendar: 'view' }) });

		await pressButton(/Patient [0-9A-F]{4}-[0-9A-F]{4}/);

		expect(await screen.findByText('Open record')).toBeOnTheScreen();
		expect(screen.queryByText(/appointment|consultation|Moreau/)).toBeNull();
	});
});

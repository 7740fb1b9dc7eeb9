import { screen } from '@testing-library/react-native';
import { pushConcurrentEdits, pushRecord } from '../support/changes.js';
import { buildAppointment, buildTreatment } from '../support/factories.js';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { pressButton } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';

let server;
let owner;
let space;
let patient;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
});

function renderAt(location) {
	return renderApp({ server, user: owner, space, location });
}

test('a replaced birth date is marked in the record, and the mark opens both dates', async () => {
	const edits = [{ birthDate: '1959-03-13' }, { birthDate: '1959-03-14' }];
	await pushConcurrentEdits(owner, 'patient', patient, edits);
	await renderAt(`/patient/${patient.id}`);

	await pressButton('Birth date edited in two places');

	expect(await screen.findByRole('button', { name: /Put this back/ })).toBeOnTheScreen();
});

test('a replaced dose is marked in the treatment editor', async () => {
	const values = buildTreatment({ patientId: patient.id });
	const treatment = await pushRecord(owner, space, 'treatment', values);
	await pushConcurrentEdits(owner, 'treatment', treatment, [{ dose: '25 mg' }, { dose: '100 mg' }]);

	await renderAt(`/treatment-form?patientId=${patient.id}&treatmentId=${treatment.id}`);

	expect(await screen.findByText('Prescription edited in two places')).toBeOnTheScreen();
});

test('a replaced duration is marked on its appointment, which opens both durations', async () => {
	const values = buildAppointment({ patientId: patient.id });
	const appointment = await pushRecord(owner, space, 'appointment', values);
	const edits = [{ durationMin: 45 }, { durationMin: 60 }];
	await pushConcurrentEdits(owner, 'appointment', appointment, edits);
	await renderAt(`/patient/${patient.id}?tab=calendar`);

	await pressButton(/Conflict/);
	await pressButton('Duration edited in two places');

	expect(await screen.findByRole('button', { name: /Put this back/ })).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { createSpace, signInUser } from '../support/apiUsers.js';
import { pullAll, pushRecord } from '../support/changes.js';
import { buildEvaluation, buildPatient, buildPhq9Answers } from '../support/factories.js';
import { createMember } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { restoreTimeZone, setTimeZone } from '../support/timeZone.js';

let server;
let owner;
let space;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());
beforeEach(async () => {
	owner = await signInUser(server);
	space = await createSpace(owner);
});
afterEach(restoreTimeZone);

function pushPatient(overrides) {
	return pushRecord(owner, space, 'patient', buildPatient(overrides));
}

function pushEvaluation(patient, overrides) {
	return pushRecord(
		owner,
		space,
		'evaluation',
		buildEvaluation({ patientId: patient.id, ...overrides }),
	);
}

async function pullPatients() {
	return (await pullAll(owner)).records.patient;
}

function renderPatientList(user = owner) {
	return renderApp({ server, user, space });
}

async function fillNewPatient({ birthDate = '02041950' } = {}) {
	await pressButton('Add patient');
	await fillField('Last name', 'Martin');
	await fillField('First name', 'Helene');
	await fillField('Birth date', birthDate);
}

describe('patient form', () => {
	test.each(['Pacific/Tongatapu', 'America/Los_Angeles', 'Europe/Paris'])(
		'a birth date typed in %s is unchanged in the record and on the server',
		async (timeZone) => {
			setTimeZone(timeZone);
			await renderPatientList();
			await fillNewPatient({ birthDate: '01031980' });

			await pressButton('Save');

			expect(await screen.findByText(/ y · 1 Mar 1980$/)).toBeOnTheScreen();
			await waitFor(async () =>
				expect(await pullPatients()).toMatchObject([{ birthDate: '1980-03-01' }]),
			);
		},
	);

	test('the duplicate warning opens the existing record', async () => {
		await pushPatient({ lastName: 'Martin', birthDate: '1950-04-02' });
		await renderPatientList();
		await screen.findByText('Martin, Hélène');
		await fillNewPatient();

		await pressButton('Save');
		await pressButton('Open existing record');

		expect(await screen.findByRole('heading', { name: 'Martin, Hélène' })).toBeOnTheScreen();
		expect(await pullPatients()).toHaveLength(1);
	});

	test('the duplicate warning still allows a new record', async () => {
		await pushPatient({ lastName: 'Martin', birthDate: '1950-04-02' });
		await renderPatientList();
		await screen.findByText('Martin, Hélène');
		await fillNewPatient();

		await pressButton('Save');
		await pressButton('Add as a new patient');

		expect(await screen.findByRole('heading', { name: 'Martin, Helene' })).toBeOnTheScreen();
		await waitFor(async () => expect(await pullPatients()).toHaveLength(2));
	});

	test('a failed storage write shows an error and keeps the typed values', async () => {
		const { services } = await renderPatientList();
		await fillNewPatient();
		services.keyValueStore.setFull(true);

		await pressButton('Save');

		expect(await screen.findByText(/storage/i)).toBeOnTheScreen();
		expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Martin');
	});
});

test('allergies change from not recorded to none known to a list', async () => {
	await pushPatient();
	await renderPatientList();
	await pressButton(/Moreau, Hélène/);

	await pressButton('Allergies: Not recorded');
	await pressControl('radio', 'No known allergies');
	await pressButton('Save');
	await screen.findByRole('tab', { name: 'Summary' });
	expect(screen.getByText('No known allergies')).toBeOnTheScreen();

	await pressButton('More actions');
	await pressButton('Edit patient');
	await fillField('Allergies', 'latex');
	await pressButton('Save');
	expect(await screen.findByText('Allergies: latex')).toBeOnTheScreen();
	expect(screen.queryByText('No known allergies')).toBeNull();
});

describe('patient list', () => {
	test('a search without accents lists only the matching patient', async () => {
		await pushPatient();
		await pushPatient({ lastName: 'Martin' });
		await renderPatientList();

		await fillField('Name or record number', 'helene moreau');

		expect(screen.getByText('Moreau, Hélène')).toBeOnTheScreen();
		expect(screen.queryByText('Martin, Hélène')).toBeNull();
	});

	test('the High filter lists only high-priority patients', async () => {
		await pushEvaluation(await pushPatient(), { answers: buildPhq9Answers(22) });
		await pushPatient({ lastName: 'Martin' });
		await renderPatientList();

		await pressControl('radio', 'High 1');

		expect(screen.getByText('Moreau, Hélène')).toBeOnTheScreen();
		expect(screen.queryByText('Martin, Hélène')).toBeNull();
	});

	test('a PHQ-9 with only item 9 above zero flags the patient for review', async () => {
		await pushEvaluation(await pushPatient(), { answers: { ...buildPhq9Answers(0), q9: 1 } });

		await renderPatientList();

		expect(await screen.findByLabelText('Needs review')).toBeOnTheScreen();
	});

	test('a GAD-7 of 3 after a PHQ-9 of 22 clears the priority but not the review flag', async () => {
		const patient = await pushPatient();
		await pushEvaluation(patient, { answers: buildPhq9Answers(22), date: '2026-11-02T09:00:00Z' });
		const answers = { q1: 3, q2: 0, q3: 0, q4: 0, q5: 0, q6: 0, q7: 0 };
		await pushEvaluation(patient, { templateId: 'gad-7', answers, date: '2026-11-03T09:00:00Z' });

		await renderPatientList();

		expect(await screen.findByLabelText('Needs review')).toBeOnTheScreen();
		expect(screen.queryByLabelText('High priority')).toBeNull();
	});
});

describe('permissions', () => {
	test('a read-only member has no edit controls', async () => {
		await pushPatient();
		const permissions = { identity: 'view', evaluations: 'view' };
		await renderPatientList(await createMember(server, space, permissions, 'readonly'));

		await screen.findByText('Moreau, Hélène');
		expect(screen.queryByLabelText('Add patient')).toBeNull();

		await pressButton(/Moreau, Hélène/);
		await screen.findByRole('tab', { name: 'Summary' });
		const editControl = { name: /^(Add|Choose|Delete|Edit|Run|Start) / };
		expect(screen.queryByRole('button', editControl)).toBeNull();

		await pressButton('More actions');
		await screen.findByRole('button', { name: 'Generate report' });
		expect(screen.queryByRole('button', editControl)).toBeNull();
	});

	test('a member with only notes sees a pseudonym, and the other sections as not shared', async () => {
		await pushPatient({ allergies: ['latex'] });
		await renderPatientList(await createMember(server, space, { notes: 'view' }));

		await pressButton(/Patient [0-9A-F]{4}-[0-9A-F]{4}/);

		expect(await screen.findByText('Allergies: Not shared with you')).toBeOnTheScreen();
		expect(screen.getAllByText('Not shared with you')).toHaveLength(3);
		expect(screen.queryByRole('tab', { name: 'Charts' })).toBeNull();
	});
});

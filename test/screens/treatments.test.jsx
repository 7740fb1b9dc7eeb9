import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { createSpace, signInUser } from '../support/apiUsers.js';
import { buildUpdate, pushChanges, pushRecord } from '../support/changes.js';
import { buildPatient, buildTreatment } from '../support/factories.js';
import { createMember } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import {
	fillField,
	pressButton,
	pressControl,
	waitForServerRecords,
} from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestServices } from '../support/testServices.js';

let server;
let owner;
let space;
let patient;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());
beforeEach(async () => {
	owner = await signInUser(server);
	space = await createSpace(owner);
	patient = await pushRecord(owner, space, 'patient', buildPatient({ allergies: ['pénicilline'] }));
});

function pushTreatment(overrides) {
	return pushRecord(
		owner,
		space,
		'treatment',
		buildTreatment({ patientId: patient.id, ...overrides }),
	);
}

function renderRecord({ tab = 'treatments', user = owner, services } = {}) {
	return renderApp({
		server,
		user,
		space,
		services,
		location: `/patient/${patient.id}?tab=${tab}`,
	});
}

async function openNewTreatment(options) {
	const app = await renderRecord(options);
	await pressButton('Add treatment');
	return app;
}

/** Returns services on which each request for `path` first awaits `intercept()`. */
function interceptRequests(path, intercept) {
	const services = createTestServices({ apiUrl: server.url });
	async function httpAdapter(config) {
		if (config.url === path) await intercept();
		return services.httpAdapter(config);
	}
	return { ...services, httpAdapter };
}

function failRequests(path) {
	return interceptRequests(path, () => Promise.reject(new AxiosError('Timeout', 'ETIMEDOUT')));
}

async function selectAmoxicillin() {
	await fillField('Drug', 'amoxicillin');
	await pressButton('amoxicillin 500 MG Oral Capsule');
}

describe('allergy check', () => {
	test('offline, Augmentin warns of an allergy to pénicilline and paracetamol does not', async () => {
		const { services } = await openNewTreatment();
		await act(async () => services.network.setOnline(false));
		expect(screen.getByText(/^Drug lookup needs a connection/)).toBeOnTheScreen();

		await fillField('Drug', 'Augmentin');
		expect(screen.getByText('Allergy: pénicilline')).toBeOnTheScreen();

		await fillField('Drug', 'paracetamol');
		expect(screen.queryByText('Allergy: pénicilline')).toBeNull();
	});

	test('going back from the warning saves nothing', async () => {
		await openNewTreatment();
		await fillField('Drug', 'Augmentin');
		await pressButton('Save');

		await pressButton('Go back');

		await pressButton('Close');
		await pressButton('Discard');
		expect(await screen.findByText('No treatments yet')).toBeOnTheScreen();
	});

	test('an unrecognised drug says that only its name was compared', async () => {
		await openNewTreatment();

		await fillField('Drug', 'Zorblax');

		expect(await screen.findByText(/^Only its name was compared/)).toBeOnTheScreen();
	});

	test('the editor says when allergies are not recorded', async () => {
		patient = await pushRecord(owner, space, 'patient', buildPatient({ allergies: [] }));

		await openNewTreatment();

		expect(await screen.findByText('Allergies are not recorded')).toBeOnTheScreen();
	});

	test('a synced allergy flags the active treatment that it matches', async () => {
		await pushTreatment();
		await renderRecord({ tab: 'summary' });
		await screen.findByText('Sertraline 50 mg');

		await pushChanges(owner, [buildUpdate('patient', patient, { allergies: ['Zoloft'] })]);

		expect(await screen.findByText('Sertraline matches an allergy')).toBeOnTheScreen();
		await pressControl('tab', 'Treatments');
		expect(await screen.findByText('Allergy: Zoloft')).toBeOnTheScreen();
	});
});

describe('drug lookup', () => {
	test('editing the name of a looked-up drug drops its rxcui and ingredients', async () => {
		await pushTreatment({ drugName: 'Amoxil', rxcui: '308191', ingredients: ['amoxicillin'] });
		await renderRecord();
		await pressButton(/Amoxil/);

		await fillField('Drug', 'Doxycycline');
		await pressButton('Save');

		await waitForServerRecords(owner, 'treatment', [
			{ drugName: 'Doxycycline', rxcui: null, ingredients: [] },
		]);
	});

	test('a save waits for a slow ingredient lookup', async () => {
		let releaseLookup;
		const release = new Promise((resolve) => (releaseLookup = resolve));
		await openNewTreatment({ services: interceptRequests('/drugs/ingredients', () => release) });
		await selectAmoxicillin();

		await pressButton('Save');
		releaseLookup();
		await pressButton('Acknowledge and save');

		await waitForServerRecords(owner, 'treatment', [{ ingredients: ['amoxicillin'] }]);
	});

	test('after a failed ingredient lookup, the warning must still be acknowledged', async () => {
		await openNewTreatment({ services: failRequests('/drugs/ingredients') });
		await selectAmoxicillin();
		await screen.findByText('Ingredients could not be looked up');

		await pressButton('Save');

		expect(await screen.findByRole('button', { name: 'Acknowledge and save' })).toBeOnTheScreen();
	});

	test('a typed name is saved while the lookup is unavailable', async () => {
		await openNewTreatment({ services: failRequests('/drugs/suggestions') });
		await fillField('Drug', 'Ramipril');
		await screen.findByText('Drug lookup is unavailable');
		await pressControl('radio', 'Once daily');

		await pressButton('Save');

		await waitForServerRecords(owner, 'treatment', [
			{ drugName: 'Ramipril', frequency: 'once daily' },
		]);
	});
});

describe('actions', () => {
	test('a stopped treatment moves to the Stopped group', async () => {
		await pushTreatment();
		await renderRecord();
		await pressButton(/Sertraline/);

		await pressButton('Stop treatment');

		expect(await screen.findByRole('heading', { name: 'Stopped' })).toBeOnTheScreen();
		expect(screen.queryByRole('heading', { name: 'Active' })).toBeNull();
	});

	test('resuming an ended treatment adds a course and keeps the earlier one', async () => {
		await pushTreatment({ startDate: '2020-03-01', endDate: '2020-09-01' });
		await renderRecord();
		await pressButton(/Sertraline/);

		await pressButton('Resume treatment');

		await waitForServerRecords(owner, 'treatment', [
			{ endDate: '2020-09-01' },
			{ dose: '50 mg', endDate: null },
		]);
	});

	test('a confirmed delete removes the treatment', async () => {
		await pushTreatment();
		await renderRecord();
		await pressButton(/Sertraline/);

		await pressButton('Delete treatment');
		await pressButton('Delete');

		expect(await screen.findByText('No treatments yet')).toBeOnTheScreen();
	});

	test('an end date before the start blocks the save', async () => {
		await pushTreatment({ startDate: '2020-03-20', endDate: '2020-03-25' });
		await renderRecord();
		await pressButton(/Sertraline/);
		await pressButton(/^End,/);
		await pressButton(/12 Mar/);

		await pressButton('Save');

		expect(await screen.findByText('The end cannot be before the start.')).toBeOnTheScreen();
	});
});

describe('permissions', () => {
	test('a member with treatments=view reads a treatment without edit controls', async () => {
		await pushTreatment();
		await renderRecord({ user: await createMember(server, space, { treatments: 'view' }) });

		await pressButton(/Sertraline/);

		expect(await screen.findByText('Once daily')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: /Save|treatment/ })).toBeNull();
	});

	test('a link to a treatment is not shared with a member with treatments=none', async () => {
		const treatment = await pushTreatment();
		const user = await createMember(server, space, { identity: 'view' });
		const location = `/treatment-form?patientId=${patient.id}&treatmentId=${treatment.id}`;

		await renderApp({ server, user, space, location });

		expect(await screen.findByText('Not shared with you')).toBeOnTheScreen();
	});
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import {
	createSpace,
	createUniqueEmail,
	requestSignInCode,
	signInUser,
} from '../support/apiUsers.js';
import { pullAll } from '../support/changes.js';
import { buildPatient } from '../support/factories.js';
import { createManualClock } from '../support/manualClock.js';
import { createMember, createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDevice, saveNoteDraft } from '../support/testDevice.js';
import { createTestServices } from '../support/testServices.js';

let server;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());

async function submitEmail(email) {
	await fillField('E-mail address', email);
	await pressButton('Send code');
}

async function requestCode(email) {
	await submitEmail(email);
	await screen.findByText('Check your e-mail');
	return server.mailbox.getLatestCode(email);
}

async function signIn(email) {
	await fillField('Sign-in code', await requestCode(email));
}

describe('sign-in', () => {
	test('leads a new user through the profile to the empty list of spaces', async () => {
		await renderApp({ server });

		await signIn(createUniqueEmail());
		await fillField('Display name', 'Inês Costa');
		await userEvent.press(screen.getByRole('radio', { name: 'Nurse' }));
		await pressButton('Continue');

		expect(await screen.findByText('No spaces yet')).toBeOnTheScreen();
	});

	test('shows an inline error for a wrong code', async () => {
		await renderApp({ server });
		const code = await requestCode(createUniqueEmail());

		await fillField('Sign-in code', code === '000000' ? '111111' : '000000');

		expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
	});

	test('accepts the new code after a resend', async () => {
		const email = createUniqueEmail();
		const clock = createManualClock();
		await renderApp({ server, services: createTestServices({ apiUrl: server.url, clock }) });
		await requestCode(email);

		clock.advance({ seconds: 30 });
		await pressButton('Send a new code');
		await screen.findByText(/New code sent/);
		await fillField('Sign-in code', await server.mailbox.getLatestCode(email));

		expect(await screen.findByText('Welcome to Curvalis')).toBeOnTheScreen();
	});

	test('asks for a connection when offline without a session', async () => {
		const services = createTestServices({ apiUrl: server.url });
		services.network.setOnline(false);

		await renderApp({ server, services });

		expect(await screen.findByText('Connection needed to sign in')).toBeOnTheScreen();
	});

	test('offers a retry after a timeout', async () => {
		const services = createTestServices({ apiUrl: server.url });
		jest
			.spyOn(services, 'httpAdapter')
			.mockRejectedValueOnce(new AxiosError('timeout', 'ETIMEDOUT'));
		await renderApp({ server, services });
		await submitEmail(createUniqueEmail());
		await screen.findByText(/The server took too long to answer/);

		await pressButton('Try again');

		expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
	});

	test('says how long to wait after too many codes', async () => {
		const email = createUniqueEmail();
		await Promise.all(Array.from({ length: 5 }, () => requestSignInCode(server, email)));
		await renderApp({ server });

		await submitEmail(email);

		expect(
			await screen.findByText('Too many attempts. Try again in 15 minutes.'),
		).toBeOnTheScreen();
	});
});

test('pressing a space opens its patient list', async () => {
	const user = await signInUser(server);
	await createSpace(user, 'Clinic A');
	await renderApp({ server, user, location: '/spaces' });

	await pressButton(/Clinic A/);

	expect(await screen.findByText('No patients yet — add your first')).toBeOnTheScreen();
});

describe('account', () => {
	/** Opens Account offline, on a device with a synced patient, an unsent patient and a draft. */
	async function renderAccountWithUnsentWork() {
		const { owner, space, patient } = await createPractice(server);
		const device = await createTestDevice({ server, user: owner, space });
		const { services } = device;
		services.network.setOnline(false);
		await device.getActions().createRecord('patient', buildPatient({ lastName: 'Unsent' }));
		await saveNoteDraft(device, patient, 'Sleeps');
		await renderApp({ server, services, location: '/account' });
		return { services, owner, space, patient };
	}

	async function signOut() {
		await pressButton('Sign out');
		await pressButton('Sign out anyway');
	}

	async function switchAccount(services, apiUser) {
		await signOut();
		await screen.findByText('Connection needed to sign in');
		services.network.setOnline(true);
		await signIn(apiUser.user.email);
	}

	test('shows the new display name after the profile is edited', async () => {
		await renderApp({ server, user: await signInUser(server), location: '/account' });

		await pressButton('Edit profile');
		await fillField('Display name', 'Alex Martin-Roux');
		await pressButton('Save');

		expect(await screen.findByText('Alex Martin-Roux')).toBeOnTheScreen();
	});

	test('counts the unsent work before signing out', async () => {
		await renderAccountWithUnsentWork();

		await pressButton('Sign out');

		expect(
			await screen.findByText(/1 change has not been sent.*1 unfinished draft/),
		).toBeOnTheScreen();
	});

	test('leaves no record, draft, queued change or key in storage after sign-out', async () => {
		const { services } = await renderAccountWithUnsentWork();

		await signOut();

		await waitFor(() => expect([...services.keyStore.entries.keys()]).toEqual([]));
		expect(await services.keyValueStore.getAllKeys()).toEqual([]);
	});

	test('shows the next account no space of the previous one', async () => {
		const { services } = await renderAccountWithUnsentWork();

		await switchAccount(services, await signInUser(server));

		expect(await screen.findByText('No spaces yet')).toBeOnTheScreen();
	});

	test('gives a colleague who signs in next no queued change of the previous account', async () => {
		const { services, owner, space, patient } = await renderAccountWithUnsentWork();

		await switchAccount(services, await createMember(server, space, { identity: 'edit' }));
		await pressButton(/Clinic A/);
		await screen.findByText(patient.lastName, { exact: false });

		expect(screen.queryByText(/Unsent/)).not.toBeOnTheScreen();
		expect((await pullAll(owner)).records.patient).toHaveLength(1);
	});
});

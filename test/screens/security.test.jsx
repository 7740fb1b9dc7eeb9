import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { signInUser } from '../support/apiUsers.js';
import { pullAll } from '../support/changes.js';
import { createManualClock } from '../support/manualClock.js';
import { createMember, createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDevice, saveNote } from '../support/testDevice.js';
import { createTestServices } from '../support/testServices.js';

const PATIENT_NAME = 'Moreau, Hélène';

let server;
let services;

beforeAll(async () => {
	server = await startServerProcess();
});
beforeEach(() => {
	services = createTestServices({ apiUrl: server.url, clock: createManualClock() });
	services.biometrics.setState({ isRecognised: false });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

describe('the lock', () => {
	async function openPatientList() {
		const { owner, space, patient } = await createPractice(server);
		await renderApp({ server, user: owner, space, services });
		await screen.findByText(PATIENT_NAME);
		return patient;
	}

	async function returnAfterTimeout() {
		services.appState.setActive(false);
		services.clock.advance({ minutes: 15 });
		services.appState.setActive(true);
		await screen.findByText('Curvalis is locked');
	}

	test('hides the patient list from sight and from screen readers', async () => {
		await openPatientList();

		await returnAfterTimeout();

		expect(screen.queryByText(PATIENT_NAME)).toBeNull();
		expect(screen.getByText(PATIENT_NAME, { includeHiddenElements: true })).not.toBeVisible();
	});

	test('covers the window as soon as the app leaves the foreground', async () => {
		await openPatientList();

		services.appState.setActive(false);

		await waitFor(() => expect(screen.UNSAFE_queryByType(FullWindowOverlay)).not.toBeNull());
	});

	test('hides a sheet that a link opens', async () => {
		const patient = await openPatientList();
		await returnAfterTimeout();

		router.push({ pathname: '/patient-form', params: { patientId: patient.id } });

		const field = await screen.findByDisplayValue('Moreau', { includeHiddenElements: true });
		expect(field).not.toBeVisible();
	});

	test('is added to the window again when a sheet is presented', async () => {
		await openPatientList();
		await returnAfterTimeout();
		const firstOverlay = screen.UNSAFE_getByType(FullWindowOverlay);
		router.push('/patient-form');
		const field = await screen.findByLabelText('Last name', { includeHiddenElements: true });

		await fireEventAsync(field, 'willAppear');

		expect(screen.UNSAFE_getByType(FullWindowOverlay) === firstOverlay).toBe(false);
	});

	test('closes the keyboard', async () => {
		await openPatientList();
		const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

		await returnAfterTimeout();

		expect(dismissKeyboard).toHaveBeenCalled();
	});

	test('keeps the text of an unsaved form', async () => {
		await openPatientList();
		await pressButton('Add patient');
		await fillField('Last name', 'Okafor');
		await returnAfterTimeout();

		services.biometrics.setState({ isRecognised: true });
		await pressButton('Unlock');

		expect(await screen.findByDisplayValue('Okafor')).toBeVisible();
	});

	test('shows the prompt without a tap at launch', async () => {
		const { owner, space } = await createPractice(server);
		await createTestDevice({ server, user: owner, space, services });
		services.clock.advance({ minutes: 15 });
		const authenticate = jest.spyOn(services.biometrics, 'authenticate').mockResolvedValue(true);

		await renderApp({ server, services });

		await screen.findByText(PATIENT_NAME);
		expect(authenticate).toHaveBeenCalledTimes(1);
	});

	test('keeps an unsent note across the new sign-in of a device with no passcode', async () => {
		const { owner, space, patient } = await createPractice(server);
		services.biometrics.setState({ hasPasscode: false });
		await saveNote(
			await createTestDevice({ server, user: owner, space, services }),
			patient,
			'Unsent',
		);
		const sendRequest = services.httpAdapter;
		// The old session never reaches the server, so only the new one can send the note.
		services.httpAdapter = (request) =>
			request.headers.Authorization === `Bearer ${owner.token}`
				? Promise.reject(new Error('Network Error'))
				: sendRequest(request);
		services.clock.advance({ minutes: 15 });
		await renderApp({ server, services });

		await pressButton('Sign in again');
		await fillField('E-mail address', owner.user.email);
		await pressButton('Send code');
		await screen.findByText('Check your e-mail');
		await fillField('Sign-in code', await server.mailbox.getLatestCode(owner.user.email));

		await waitFor(async () =>
			expect((await pullAll(owner)).records.note).toMatchObject([{ text: 'Unsent' }]),
		);
	});
});

describe('passkeys', () => {
	test('a cancelled prompt shows no error', async () => {
		services.passkeys = { isSupported: () => true, getCredential: async () => null };
		await renderApp({ server, services });

		await pressButton('Sign in with a passkey');

		await screen.findByRole('button', { name: 'Sign in with a passkey', busy: false });
		expect(screen.queryByText(/try again/i)).toBeNull();
	});

	test('a device without passkey support says so', async () => {
		await renderApp({ server, user: await signInUser(server), location: '/passkeys' });

		expect(await screen.findByText('This device cannot create passkeys')).toBeOnTheScreen();
	});
});

describe('signed-in devices', () => {
	let tablet;
	let phone;

	beforeEach(async () => {
		tablet = await signInUser(server, { deviceName: 'iPad Air' });
		phone = await signInUser(server, { email: tablet.user.email });
	});

	test('signing out another device ends its session', async () => {
		await renderApp({ server, user: phone, location: '/devices' });

		await pressButton('Sign out iPad Air');
		await pressButton('Sign out device');

		await screen.findByText('You are not signed in anywhere else.');
		expect((await tablet.get('/me')).body.error.code).toBe('session_revoked');
	});

	test('the list loads once an offline device reconnects', async () => {
		await createTestDevice({ server, user: phone, services });
		services.network.setOnline(false);
		await renderApp({ server, services, location: '/devices' });
		await screen.findByText('This could not be loaded');

		services.network.setOnline(true);

		expect(await screen.findByText('iPad Air')).toBeOnTheScreen();
	});
});

describe('account deletion', () => {
	test('leads an owner to the settings of their space', async () => {
		const { owner, space } = await createPractice(server);
		await renderApp({ server, user: owner, space, location: '/delete-account' });

		await pressButton(/Transfer or delete/);

		expect(await screen.findByRole('button', { name: 'Delete space' })).toBeOnTheScreen();
	});

	test('erases the account from the device', async () => {
		const { space } = await createPractice(server);
		const member = await createMember(server, space, { identity: 'view' });
		await renderApp({ server, user: member, space, services, location: '/delete-account' });

		await fillField('Type your e-mail address to confirm', member.user.email);
		await pressButton('Delete my account');

		await screen.findByText('Your account has been deleted.');
		await waitFor(() =>
			expect([...services.keyStore.entries, ...services.keyValueStore.entries]).toEqual([]),
		);
	});
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';
import { showSuccessToast } from '@/lib/toast';
import { setSubscription } from '../support/apiUsers.js';
import { pullAll, pushRecord } from '../support/changes.js';
import { buildConsultation, buildPatient } from '../support/factories.js';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { buildAllTypesTemplate } from '../support/sampleTemplates.js';
import {
	fillField,
	pressButton,
	pressControl,
	waitForServerRecords,
} from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';

const GREETING = 'Hello, Hélène';

let server;
let owner;
let space;
let patient;

beforeAll(async () => {
	server = await startServerProcess();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

function renderForm(params) {
	const query = new URLSearchParams({ templateId: 'phq-2', patientId: patient.id, ...params });
	return renderApp({ server, user: owner, space, location: `/evaluation-form?${query}` });
}

async function startCheckIn(params) {
	const app = await renderForm(params);
	await pressButton(/^Hand to the patient/);
	await screen.findByText(GREETING);
	return app;
}

async function answerQuestions(optionLabels) {
	for (const label of optionLabels) {
		await pressControl('radio', label);
		await pressButton(/^(Next|Finish)$/);
	}
}

async function finishCheckIn(optionLabels) {
	await pressButton('Start');
	await answerQuestions(optionLabels);
	await screen.findByText('Thank you');
}

function pushOtherPatient() {
	return pushRecord(owner, space, 'patient', buildPatient({ lastName: 'Okafor' }));
}

function expectNoText(text) {
	expect(screen.queryByText(text, { includeHiddenElements: true })).toBeNull();
}

describe('answering', () => {
	test('saves an answer of each item type', async () => {
		await setSubscription(server, owner, { status: 'active' });
		const template = await pushRecord(owner, space, 'template', buildAllTypesTemplate());
		await startCheckIn({ templateId: template.id });

		await pressButton('Start');
		await answerQuestions(['Very hard']);
		await pressControl('checkbox', 'Swelling');
		await pressControl('checkbox', 'Locking');
		await pressButton('Next');
		await answerQuestions(['Yes']);
		await fillField('For how long can you walk?', '15');
		await pressButton('Next');
		await fillField('Is there anything else?', 'Worse at night');
		await pressButton('Finish');

		const answers = {
			stairs: 2,
			symptoms: [1, 2],
			fall: true,
			walking: 15,
			comment: 'Worse at night',
		};
		await waitForServerRecords(owner, 'evaluation', [{ answers, total: 6 }]);
	});

	test('stays on a required question that has no answer', async () => {
		await startCheckIn();
		await pressButton('Start');

		await pressButton('Next');

		expect(await screen.findByText(/^Please answer this question/)).toBeOnTheScreen();
		expect(screen.getByText('Question 1 of 2')).toBeOnTheScreen();
	});

	test('continues after the last answer when the app restarts', async () => {
		const { services, unmount } = await startCheckIn();
		await pressButton('Start');
		await answerQuestions(['Almost every day']);
		await unmount();

		await renderApp({ server, services });
		await pressButton('Continue');
		await answerQuestions(['On several days']);

		await waitForServerRecords(owner, 'evaluation', [{ answers: { q1: 3, q2: 1 } }]);
	});
});

describe('confinement', () => {
	test('leaves no screen to go back to', async () => {
		await pushOtherPatient();

		await startCheckIn();

		expect(router.canGoBack()).toBe(false);
		expectNoText(/Okafor/);
	});

	test('makes Android back return to the previous question', async () => {
		await startCheckIn();
		jest.replaceProperty(Platform, 'OS', 'android');
		const addListener = jest.spyOn(BackHandler, 'addEventListener');
		await pressButton('Start');
		await answerQuestions(['Not at all']);
		const [, handleBack] = addListener.mock.lastCall;

		const isHandled = await act(async () => handleBack());

		expect(isHandled).toBe(true);
		expect(screen.getByText('Question 1 of 2')).toBeOnTheScreen();
	});

	test('redirects a link to another record', async () => {
		const otherPatient = await pushOtherPatient();
		await startCheckIn();

		await act(async () => router.push(`/patient/${otherPatient.id}`));

		expect(await screen.findByText(GREETING)).toBeOnTheScreen();
		expectNoText(/Okafor/);
	});

	test('outlasts a restart at a link to another record', async () => {
		const otherPatient = await pushOtherPatient();
		const { services, unmount } = await startCheckIn();
		await unmount();

		await renderApp({ server, services, location: `/patient/${otherPatient.id}` });

		expect(await screen.findByText(GREETING)).toBeOnTheScreen();
		expectNoText(/Okafor/);
	});

	test('shows no toast', async () => {
		await startCheckIn();

		await act(async () => showSuccessToast('Okafor restored'));

		expectNoText(/Okafor/);
	});

	test('does not start on a device without a passcode', async () => {
		const { services } = await renderForm();
		services.biometrics.setState({ hasPasscode: false });

		await pressButton(/^Hand to the patient/);

		expect(await screen.findByText('Set a passcode first')).toBeOnTheScreen();
		expectNoText(GREETING);
	});
});

describe('leaving', () => {
	test('shows the practitioner an alert that the patient did not see', async () => {
		const { services } = await startCheckIn({ templateId: 'phq-9' });
		const [alert] = services.catalogue.getTemplate('phq-9').alerts;
		await finishCheckIn(Array(9).fill('On several days'));
		expectNoText(alert.label);

		await pressButton('Staff');

		expect(await screen.findByTestId('score-total')).toHaveTextContent(/9 \/ 27Mild/);
		expect(screen.getByText(alert.label)).toBeOnTheScreen();
	});

	test('opens the form with the answers so far when the patient did not finish', async () => {
		await startCheckIn();
		await pressButton('Start');
		await answerQuestions(['Almost every day']);

		await pressButton('Staff');

		expect(await screen.findByText('1 of 2 answered')).toBeOnTheScreen();
	});

	test('returns from the result to the consultation’s editor, which links it', async () => {
		const values = buildConsultation({ patientId: patient.id });
		const consultation = await pushRecord(owner, space, 'consultation', values);
		await startCheckIn({ consultationId: consultation.id });
		await finishCheckIn(['Not at all', 'Not at all']);

		await pressButton('Staff');
		await screen.findByTestId('score-total');
		await pressButton('Back');

		expect(await screen.findByDisplayValue('Follow-up')).toBeOnTheScreen();
		await waitFor(async () => {
			expect((await pullAll(owner)).records.consultation[0].evaluationIds).toHaveLength(1);
		});
	});

	test('leads back to the patient list after a redirected link', async () => {
		await startCheckIn();
		await act(async () => router.push('/account'));
		await finishCheckIn(['Not at all', 'Not at all']);

		await pressButton('Staff');
		await pressButton('Done');
		await pressButton('Back to Patients');

		expect(await screen.findByRole('button', { name: 'Add patient' })).toBeOnTheScreen();
	});

	test('needs a new sign-in once the passcode has been removed', async () => {
		const { services } = await startCheckIn();
		services.biometrics.setState({ hasPasscode: false });

		await pressButton('Staff');

		expect(await screen.findByLabelText(/e-mail/i)).toBeOnTheScreen();
	});
});

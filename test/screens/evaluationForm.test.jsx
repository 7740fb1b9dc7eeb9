import { screen, waitFor, within } from '@testing-library/react-native';
import { pullAll, pushRecord } from '../support/changes.js';
import { chooseOptions } from '../support/evaluationActions.js';
import {
	buildConsultation,
	buildEvaluation,
	buildPatient,
	buildPhq9Answers,
} from '../support/factories.js';
import { createMember, createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import {
	fillField,
	pressButton,
	pressControl,
	waitForServerRecords,
} from '../support/screenActions.js';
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

function getFormLocation(templateId, patientId = patient.id) {
	return `/evaluation-form?templateId=${templateId}&patientId=${patientId}`;
}

function renderAt(location, user = owner) {
	return renderApp({ server, user, space, location });
}

function pushEvaluation(overrides) {
	const values = buildEvaluation({ patientId: patient.id, ...overrides });
	return pushRecord(owner, space, 'evaluation', values);
}

describe('answers', () => {
	test('saving highlights each required item that has no answer', async () => {
		await renderAt(getFormLocation('gad-7'));
		await chooseOptions({ q1: 1, q2: 1 });

		await pressButton('Save');

		expect(screen.getAllByText('This needs an answer.')).toHaveLength(5);
	});

	test('an answer renders no other item again', async () => {
		await renderAt(getFormLocation('gad-7'));
		const propsBeforeAnswer = (await screen.findByTestId('item-q2')).props;

		await chooseOptions({ q1: 1 });

		expect(screen.getByTestId('item-q2').props).toBe(propsBeforeAnswer);
	});

	test('a site that is chosen in the picker is saved', async () => {
		await renderAt(`${getFormLocation('mrc-muscle-grade')}&side=left`);
		await pressButton('Muscle group tested, Choose');
		await pressControl('radio', 'Shoulder abductors');
		await pressControl('radio', 'No contraction');

		await pressButton('Save');

		await waitForServerRecords(owner, 'evaluation', [{ answers: { site: 2 } }]);
	});

	test('a number with a decimal comma is saved as a decimal', async () => {
		await renderAt(getFormLocation('bmi'));
		await fillField('Weight', '37,8');
		await fillField('Height', '150');

		await pressButton('Save');

		await waitForServerRecords(owner, 'evaluation', [{ answers: { weight: 37.8 }, total: 16.8 }]);
	});

	test('a number followed by letters is an error', async () => {
		await renderAt(getFormLocation('bmi'));
		await fillField('Weight', '37abc');
		await fillField('Height', '150');

		await pressButton('Save');

		expect(screen.getByText('Enter a number, such as 12 or 37.5.')).toBeOnTheScreen();
	});

	test('creatinine in mg/dL is saved in µmol/L, with the age and sex of the record', async () => {
		await renderAt(getFormLocation('ckd-epi-2021'));
		await fillField('Serum creatinine', '1.2');
		await pressControl('radio', 'mg/dL');

		await pressButton('Save');

		const answers = { creatinine: 106.08, sex: 0, age: expect.any(Number) };
		await waitForServerRecords(owner, 'evaluation', [{ answers }]);
	});

	test('a member with identity=none gets the measured weight but not the age', async () => {
		const answers = { weight: 62.5, height: 164 };
		await pushEvaluation({ templateId: 'bmi', answers, date: '2026-11-18T12:00:00.000Z' });
		const member = await createMember(server, space, { evaluations: 'edit' });

		await renderAt(getFormLocation('bmi'), member);

		expect(await screen.findByDisplayValue('62.5')).toBeOnTheScreen();
		expect(screen.getByTestId('item-weight')).toHaveTextContent(/measured on \d+ Nov 2026/);
		expect(screen.getByLabelText('Age')).toHaveDisplayValue('');
	});

	test('a score with laterality is saved only once it has a side', async () => {
		await renderAt(getFormLocation('pitting-oedema'));
		await chooseOptions({ pit: 2 });
		await pressButton('Save');
		await screen.findByText('Choose the left or right side.');

		await pressControl('radio', 'Left');
		await pressButton('Save');

		await waitForServerRecords(owner, 'evaluation', [{ side: 'left' }]);
	});

	test('PHQ-9 with only item 9 above zero is minimal, raises an alert and needs review', async () => {
		await renderAt(getFormLocation('phq-9'));
		await chooseOptions({ ...buildPhq9Answers(0), q9: 1 });
		await screen.findByText(/assess suicide risk/);

		await pressButton('Save');

		expect(within(await screen.findByTestId('score-total')).getByText('Minimal')).toBeOnTheScreen();
		expect(screen.getByText(/assess suicide risk/)).toBeOnTheScreen();
		expect(screen.getByText('Needs review')).toBeOnTheScreen();
	});
});

describe('drafts', () => {
	async function answerSixItemsAndQuit() {
		const { services, unmount } = await renderAt(getFormLocation('phq-9'));
		await chooseOptions({ q1: 1, q2: 2, q3: 3, q4: 0, q5: 1, q6: 2 });
		await unmount();
		return services;
	}

	test('six of nine answers return after a restart, and no result is saved', async () => {
		const services = await answerSixItemsAndQuit();

		await renderApp({ server, services, location: `/patient/${patient.id}` });
		await pressButton('Continue your PHQ-9 draft');

		expect(await screen.findByTestId('live-result')).toHaveTextContent(/^9 \/ 276 of 9 answered/);
		await waitForServerRecords(owner, 'evaluation', []);
	});

	test('the draft of one patient does not open for another', async () => {
		const otherPatient = await pushRecord(owner, space, 'patient', buildPatient());
		const services = await answerSixItemsAndQuit();

		await renderApp({ server, services, location: getFormLocation('phq-9', otherPatient.id) });

		expect(await screen.findByText('0 of 9 answered')).toBeOnTheScreen();
	});
});

describe('saving', () => {
	test('a save that storage refuses can be retried with the same answers', async () => {
		const { services } = await renderAt(getFormLocation('pain-nrs'));
		await chooseOptions({ pain: 6 });
		services.keyValueStore.setFull(true);
		await pressButton('Save');
		await screen.findByText(/could not be saved on your device/);
		services.keyValueStore.setFull(false);

		await pressButton('Save');

		await waitForServerRecords(owner, 'evaluation', [{ total: 6 }]);
	});

	test('an evaluation started from a consultation is linked to it', async () => {
		const values = buildConsultation({ patientId: patient.id });
		const consultation = await pushRecord(owner, space, 'consultation', values);
		await renderAt(`${getFormLocation('pain-nrs')}&consultationId=${consultation.id}`);
		await chooseOptions({ pain: 6 });

		await pressButton('Save');

		await waitFor(async () => {
			const { records } = await pullAll(owner);
			expect(records.consultation[0].evaluationIds).toEqual([records.evaluation[0].id]);
		});
	});

	test('a draft resumed from the Summary is still linked to its consultation', async () => {
		const values = buildConsultation({ patientId: patient.id });
		const consultation = await pushRecord(owner, space, 'consultation', values);
		const { services, unmount } = await renderAt(
			`${getFormLocation('pain-nrs')}&consultationId=${consultation.id}`,
		);
		await chooseOptions({ pain: 6 });
		await unmount();
		await renderApp({ server, services, location: `/patient/${patient.id}` });

		await pressButton('Continue your Pain NRS draft');
		await pressButton('Save');

		await waitForServerRecords(owner, 'consultation', [{ evaluationIds: [expect.any(String)] }]);
	});

	test('a score tried without a patient takes the age and sex of the chosen one on request', async () => {
		await renderAt('/evaluation-form?templateId=ckd-epi-2021');
		await fillField('Age', '40');
		await pressControl('radio', 'Male');
		await fillField('Serum creatinine', '90');
		await pressButton('Save to…');
		await pressButton(/Moreau, Hélène/);
		await pressButton('Save to record');

		await pressButton('Use the record’s values');
		await pressButton('Save');

		await waitForServerRecords(owner, 'evaluation', [
			{ patientId: patient.id, answers: { sex: 0, creatinine: 90 } },
		]);
	});
});

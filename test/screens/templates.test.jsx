import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { setSubscription } from '../support/apiUsers.js';
import { pushRecord } from '../support/changes.js';
import { chooseOptions } from '../support/evaluationActions.js';
import { buildEvaluation, buildTemplate } from '../support/factories.js';
import { createMember, createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { buildAllTypesTemplate } from '../support/sampleTemplates.js';
import {
	fillField,
	pressButton,
	pressControl,
	waitForServerRecords,
} from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDevice } from '../support/testDevice.js';

let server;
let owner;
let space;
let patient;

beforeAll(async () => {
	server = await startServerProcess();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
	await setSubscription(server, owner, { status: 'active' });
});
afterAll(() => server.stop());

const renderAt = (location, user = owner) => renderApp({ server, user, space, location });
const pushTemplate = (values) => pushRecord(owner, space, 'template', buildTemplate(values));

async function publishForm() {
	await pressButton('Publish');
	await pressButton('Publish now');
	await screen.findByText('Template published');
}

describe('the builder', () => {
	test('refuses to publish overlapping bands', async () => {
		const { id } = await pushTemplate();
		await renderAt(`/template-form?templateId=${id}`);
		await pressControl('tab', 'Scoring');
		await pressButton(/^Severe/);
		await fillField('From', '8');
		await pressButton('Done');

		await pressButton('Publish');

		expect(await screen.findByText(/^Finish the bands/)).toBeOnTheScreen();
		expect(screen.getByText('Overlap: 8 to 9 is in two bands')).toBeOnTheScreen();
	});

	test('previews a copy with the alert of its original', async () => {
		await renderAt('/template-form?sourceId=check-in-before-visit');
		await pressButton('Preview');

		await chooseOptions({ newAllergy: 1 });

		expect(await screen.findByText(/^Reports an allergy/)).toBeOnTheScreen();
	});

	test('locks the points of an item that an alert reads', async () => {
		await renderAt('/template-form?sourceId=phq-9');
		await pressControl('tab', 'Items');

		await pressButton(/better off dead/);

		expect(await screen.findByLabelText('Points of option 2')).toHaveProp('readOnly', true);
	});

	test('reopens the draft of a copy after a restart', async () => {
		const { services, unmount } = await renderAt('/template-form?sourceId=phq-9');
		await fillField('Title', 'Mood review');
		await unmount();

		await renderApp({ server, services, location: '/templates' });
		await pressButton(/Mood review/);

		expect(await screen.findByText('9 items · 5 bands')).toBeOnTheScreen();
	});

	test('opens the Paywall for a user without Premium', async () => {
		await renderAt('/templates', await createMember(server, space, { evaluations: 'edit' }));

		await pressButton('Create a template');

		expect(await screen.findByRole('heading', { name: 'Curvalis Premium' })).toBeOnTheScreen();
	});

	test('is closed to a member with evaluations=view', async () => {
		await renderAt('/template-form', await createMember(server, space, { evaluations: 'view' }));

		expect(await screen.findByText('You cannot change templates here')).toBeOnTheScreen();
	});
});

describe('versions', () => {
	test('reordering items publishes version 2 with the same item keys', async () => {
		const { id, items } = await pushTemplate(buildAllTypesTemplate());
		await renderAt(`/template?familyId=${id}`);
		await pressButton('Edit');
		await pressControl('tab', 'Items');

		await pressButton('Actions for item 1');
		await pressButton('Move down');
		await publishForm();

		const expectedItems = [items[1], items[0], ...items.slice(2)];
		await waitForServerRecords(owner, 'template', [
			{ items },
			{ familyId: id, versionNumber: 2, items: expectedItems },
		]);
	});

	test('an earlier evaluation shows the bands of its own version', async () => {
		const { id } = await pushTemplate();
		const values = { patientId: patient.id, templateId: id, answers: { pain: 14 } };
		const evaluation = await pushRecord(owner, space, 'evaluation', buildEvaluation(values));
		await pushTemplate({ familyId: id, bands: [] });

		await renderAt(`/evaluation?evaluationId=${evaluation.id}`);

		expect(await screen.findByTestId('score-total')).toHaveTextContent(/14 \/ 20Severe/);
		expect(screen.getByText(/Version 1$/)).toBeOnTheScreen();
	});

	test('points out a version that was published during an offline edit', async () => {
		const { id } = await pushTemplate(buildAllTypesTemplate());
		const { services } = await renderAt(`/template?familyId=${id}`);
		await pressButton('Edit');
		services.network.setOnline(false);
		await fillField('Title', 'Pain log');
		await publishForm();
		await pushTemplate({ familyId: id, baseTemplateId: id });

		services.network.setOnline(true);

		expect(await screen.findByText(/^Version 3 was made without .* version 2/)).toBeOnTheScreen();
	});

	test('archives a template', async () => {
		const { id } = await pushTemplate();
		await renderAt(`/template?familyId=${id}`);

		await pressButton('More actions');
		await pressButton('Archive template');
		await pressButton('Archive');

		await waitForServerRecords(owner, 'template', [{ archivedAt: expect.any(String) }]);
	});

	test('unarchives a template', async () => {
		const { id } = await pushTemplate({ archivedAt: '2026-11-02T09:00:00.000Z' });
		await renderAt(`/template?familyId=${id}`);

		await pressButton('Unarchive');

		await waitForServerRecords(owner, 'template', [{ archivedAt: null }]);
	});
});

describe('an evaluation of a template that has not synced', () => {
	test('reaches the server after its template', async () => {
		const { services } = await renderAt('/template-form?sourceId=phq-2');
		await screen.findByLabelText('Title');
		services.network.setOnline(false);
		await publishForm();
		await act(async () => router.push(`/score-picker?patientId=${patient.id}`));
		await pressButton(/^Copy of PHQ-2/);
		await chooseOptions({ q1: 3, q2: 1 });
		await pressButton('Save');
		await screen.findByTestId('score-total');

		services.network.setOnline(true);

		await waitForServerRecords(owner, 'evaluation', [{ total: 4, bandLabel: 'Positive screen' }]);
	});

	test('stays readable under Not sent when the template is refused', async () => {
		const member = await createMember(server, space, { evaluations: 'edit' });
		const device = await createTestDevice({ server, user: member, space });
		const template = await device.getActions().createRecord('template', buildTemplate());
		const values = { patientId: patient.id, templateId: template.id, answers: { pain: 14 } };
		await device.getActions().createRecord('evaluation', buildEvaluation(values));
		await device.sync();

		await renderApp({ server, services: device.services, location: '/sync' });

		expect(await screen.findByText(/14 \/ 20 · Severe/)).toBeOnTheScreen();
	});
});

describe('a template built from scratch', () => {
	async function addSymptomItem(symptom, points) {
		await pressButton('Add item');
		await fillField('Question or label', symptom);
		await fillField('Option 1', `${symptom} absent`);
		await fillField('Option 2', `${symptom} present`);
		await fillField('Points of option 2', points);
		await pressButton('Done');
	}

	async function addBand({ label, from, to, priority }) {
		await pressButton('Add band');
		await fillField('Name', label);
		await fillField('From', from);
		await fillField('To', to);
		await pressControl('radio', priority);
		await pressButton('Done');
	}

	async function publishFlareScreen() {
		await pressButton('Templates');
		await pressButton('Create a template');
		await pressButton('Start from scratch');
		await fillField('Title', 'Flare screen');
		await pressControl('tab', 'Items');
		await addSymptomItem('Pain', '8');
		await addSymptomItem('Swelling', '6');
		await addSymptomItem('Fever', '6');
		await pressControl('tab', 'Scoring');
		await addBand({ label: 'Flare', from: '10', to: '20', priority: 'High priority' });
		await addBand({ label: 'Stable', from: '0', to: '9', priority: 'No priority' });
		await pressButton('Publish');
		await pressButton('Publish now');
		await screen.findByText('Published');
		await pressButton('Back');
	}

	test('gives high priority when its options sum to 14 in a high band from 10 to 20', async () => {
		await renderAt('/more');
		await publishFlareScreen();
		await pressControl(/^(tab|button)$/, /^Patients/);
		await pressButton(/Moreau/);
		await pressButton('Choose a score');
		await fillField('Name, abbreviation or condition', 'flare screen');
		await pressButton(/^Flare screen/);

		for (const label of ['Pain present', 'Swelling present', 'Fever absent']) {
			await pressControl('radio', label);
		}
		await pressButton('Save');

		expect(await screen.findByTestId('score-total')).toHaveTextContent(/14 \/ 20Flare/);
		await pressButton('Done');
		expect(await screen.findByLabelText('High priority')).toBeOnTheScreen();
	});
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns';
import { createSpace, setSubscription } from '../support/apiUsers.js';
import { pushRecord } from '../support/changes.js';
import { buildNote, buildPatient, buildTemplate } from '../support/factories.js';
import { createMember, createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { buildPdfBytes } from '../support/sampleFiles.js';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createStoreServices, setStoreBehaviour } from '../support/storeActions.js';
import { createTestDevice } from '../support/testDevice.js';

let server;
let owner;
let space;
let patient;
let services;

beforeAll(async () => {
	server = await startServerProcess({ hasStore: true });
});
afterAll(() => server.stop());
beforeEach(async () => {
	await setStoreBehaviour(server, 'approve');
	({ owner, space, patient } = await createPractice(server));
	services = createStoreServices(server, owner);
});

function renderAt(location) {
	return renderApp({ server, user: owner, space, services, location });
}

function pressSubscribe() {
	return pressButton(/^Subscribe for/);
}

describe('the Paywall', () => {
	test.each([
		['cancel', 'You have not been charged.'],
		['pend', 'Your purchase is pending'],
		['refuse', 'The store refused the purchase'],
		['unreachable', 'The store cannot be reached'],
	])('under the store behaviour %s says "%s"', async (behaviour, expectedText) => {
		await renderAt('/paywall');
		await screen.findByText('€99.99');
		await act(() => setStoreBehaviour(server, behaviour));

		await pressSubscribe();

		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	});

	test('says that the store is unavailable in a build without the billing module', async () => {
		await renderApp({ server, user: owner, location: '/paywall' });

		expect(await screen.findByText('The store is unavailable')).toBeOnTheScreen();
	});

	test('says that a paid purchase is not confirmed yet when the connection is lost', async () => {
		const { requestPurchase } = services.appStore;
		services.appStore.requestPurchase = (order) => {
			services.network.setOnline(false);
			return requestPurchase(order);
		};
		await renderAt('/paywall');

		await pressSubscribe();

		expect(await screen.findByText('Your purchase is not confirmed yet')).toBeOnTheScreen();
	});

	test('opened offline shows the prices after a reconnect', async () => {
		await createTestDevice({ server, user: owner, services });
		services.network.setOnline(false);
		await renderApp({ server, services, location: '/paywall' });
		await screen.findByText('Connection needed');

		await act(() => services.network.setOnline(true));

		expect(await screen.findByText('€99.99')).toBeOnTheScreen();
	});
});

describe('after a purchase, the app', () => {
	test('creates the space that the server had refused', async () => {
		await renderAt('/space-form');
		await fillField('Name', 'Clinic B');
		await pressButton('Create');

		await pressSubscribe();

		expect(await screen.findByText('Space created')).toBeOnTheScreen();
	});

	test('accepts the ownership of a second space', async () => {
		const member = await createMember(server, space, { identity: 'view' });
		await createSpace(member, 'Own space');
		await owner.put(`/spaces/${space.id}/ownership-offer`, { userId: member.user.id });
		await renderApp({ server, user: member, services, location: '/invitations' });
		await pressButton('Accept Clinic A');

		await pressSubscribe();

		await screen.findByText('No invitations');
		expect((await member.get('/spaces')).body.spaces[0]).toMatchObject({
			name: 'Clinic A',
			role: 'owner',
		});
	});

	test('shows the questions of a custom template', async () => {
		await setSubscription(server, owner, { status: 'active' });
		const template = await pushRecord(owner, space, 'template', buildTemplate());
		await setSubscription(server, owner, { status: 'expired' });
		await renderAt(`/evaluation-form?templateId=${template.id}&patientId=${patient.id}`);
		await pressButton('See plans');

		await pressSubscribe();

		expect(await screen.findByText(template.items[0].label)).toBeOnTheScreen();
	});

	test('shows the chosen plan in Account', async () => {
		await renderAt('/account');
		await pressButton('See Premium plans');
		await pressControl('radio', /Monthly/);

		await pressSubscribe();

		expect(await screen.findByText(/^Monthly · Renews on/)).toBeOnTheScreen();
	});
});

describe('sharing a report on the free plan', () => {
	async function renderReport({ sharedCount }) {
		const device = await createTestDevice({ server, user: owner, space, services });
		const values = {
			patientId: patient.id,
			kind: 'report',
			title: 'Report',
			mime: 'application/pdf',
		};
		const report = await device.getActions().createAttachment(values, buildPdfBytes());
		await device.getAccount().preferences.setPreference('reportShares', {
			month: format(new Date(), 'yyyy-MM'),
			reportIds: Array.from({ length: sharedCount }, (_, index) => `report-${index}`),
		});
		await renderApp({ server, services, location: `/attachment?attachmentId=${report.id}` });
	}

	test('counts the tenth report of the month', async () => {
		await renderReport({ sharedCount: 9 });

		await pressButton('Share');

		expect(await screen.findByText('0 of 10 report shares left this month')).toBeOnTheScreen();
	});

	test('shares the eleventh report after a purchase', async () => {
		await renderReport({ sharedCount: 10 });
		await pressButton('Share');
		await screen.findByText('You have shared this month’s 10 free reports.');

		await pressSubscribe();

		await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
	});
});

test('"Restore purchases" in Account says when there is nothing to restore', async () => {
	await renderAt('/account');

	await pressButton('Restore purchases');

	expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

describe('after expiry, the second space', () => {
	beforeEach(async () => {
		await setSubscription(server, owner, { status: 'active' });
		space = await createSpace(owner, 'Clinic B');
		patient = await pushRecord(owner, space, 'patient', buildPatient());
		await pushRecord(
			owner,
			space,
			'note',
			buildNote({ patientId: patient.id, text: 'Sleeps better' }),
		);
		await setSubscription(server, owner, { status: 'expired' });
		await renderAt(`/patient/${patient.id}?tab=timeline`);
	});

	test('still shows its records', async () => {
		expect(await screen.findByText('Sleeps better')).toBeOnTheScreen();
	});

	test('says why it has no edit controls', async () => {
		expect(await screen.findByText('Read-only: your Premium has ended')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'Start consultation' })).not.toBeOnTheScreen();
	});
});

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createUniqueEmail, signInUser } from '../support/apiUsers.js';
import { pushRecord } from '../support/changes.js';
import { buildNote, buildTreatment } from '../support/factories.js';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { selectSectionLevel } from '../support/sharingActions.js';
import { createStoreServices } from '../support/storeActions.js';

let server;

beforeAll(async () => {
	server = await startServerProcess({ hasStore: true });
});
afterAll(() => server.stop());

async function inviteAsOwner({ owner, space, email }) {
	const { unmount } = await renderApp({ server, user: owner, space, location: '/more' });
	await pressButton('Space settings');
	await pressButton('Invite a colleague');
	await fillField('E-mail address', email);
	await pressControl('radio', 'Edit all');
	await selectSectionLevel('Notes', 'View');
	await selectSectionLevel('Treatments', 'None');
	await pressButton('Invite');
	await screen.findByText('Pending invitations');
	await unmount();
}

async function acceptAndOpenRecord(email) {
	await renderApp({ server, user: await signInUser(server, { email }) });
	await pressButton('1 invitation is waiting');
	await pressButton('Accept Clinic A');
	await pressButton(/2 members/);
	await pressButton(/Moreau, Hélène/);
	await screen.findByRole('tab', { name: 'Timeline' });
}

test('check 1: New space creates "Clinic A" from the empty state, with the user as its owner', async () => {
	await renderApp({ server, user: await signInUser(server) });
	await screen.findByText('No spaces yet');

	await pressButton('New space');
	await fillField('Name', 'Clinic A');
	await pressButton('Create');

	expect(await screen.findByRole('button', { name: /Clinic A/ })).toHaveTextContent(
		/1 member.*Owner/,
	);
});

test('check 5: a colleague invited with notes=view and treatments=none has no Treatments tab and cannot edit notes', async () => {
	const { owner, space, patient } = await createPractice(server);
	await pushRecord(owner, space, 'note', buildNote({ patientId: patient.id }));
	await pushRecord(owner, space, 'treatment', buildTreatment({ patientId: patient.id }));
	const email = createUniqueEmail();

	await inviteAsOwner({ owner, space, email });
	await acceptAndOpenRecord(email);

	expect(screen.queryByRole('tab', { name: 'Treatments' })).not.toBeOnTheScreen();
	expect(screen.queryByText(/Sertraline/)).not.toBeOnTheScreen();

	await pressButton('Add to record');

	expect(screen.queryByRole('button', { name: 'Add note' })).not.toBeOnTheScreen();

	await pressButton('Close');
	await pressControl('tab', 'Timeline');
	await pressButton(/Sleeping better/);

	expect(
		await screen.findByText('You can read notes here, but not change them.'),
	).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: /^(Edit|Edit note|Save)$/ })).not.toBeOnTheScreen();
});

describe('check 9: a free user who owns one space', () => {
	beforeEach(async () => {
		const { owner } = await createPractice(server);
		const storeName = Platform.select({ ios: 'apple', android: 'google' });
		const services = createStoreServices(server, owner, { storeName });
		await renderApp({ server, user: owner, services, location: '/spaces' });
	});

	test('gets the Paywall on pressing New space', async () => {
		await pressButton('New space');

		expect(await screen.findByRole('heading', { name: 'Curvalis Premium' })).toBeOnTheScreen();
		expect(
			await screen.findByRole('radio', { name: 'Yearly, €99.99 a year, Save 30%' }),
		).toBeChecked();
		expect(screen.getByRole('radio', { name: 'Monthly, €11.99 a month' })).toBeOnTheScreen();
	});

	test('creates the second space after a purchase on that Paywall', async () => {
		await pressButton('New space');

		await pressButton('Subscribe for €99.99 a year');
		await fillField('Name', 'Clinic B');
		await pressButton('Create');

		expect(await screen.findByRole('button', { name: /Clinic B/ })).toBeOnTheScreen();
	});
});

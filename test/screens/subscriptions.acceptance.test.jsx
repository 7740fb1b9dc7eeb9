import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createStoreServices } from '../support/storeActions.js';

let server;

beforeAll(async () => {
	server = await startServerProcess({ hasStore: true });
});
afterAll(() => server.stop());
beforeEach(async () => {
	const { owner } = await createPractice(server);
	const storeName = Platform.select({ ios: 'apple', android: 'google' });
	const services = createStoreServices(server, owner, { storeName });
	await renderApp({ server, user: owner, services, location: '/spaces' });
});

test('New space opens the Paywall for a free user who owns one space', async () => {
	await pressButton('New space');

	expect(await screen.findByRole('heading', { name: 'Curvalis Premium' })).toBeOnTheScreen();
	expect(
		await screen.findByRole('radio', { name: 'Yearly, €99.99 a year, Save 30%' }),
	).toBeChecked();
	expect(screen.getByRole('radio', { name: 'Monthly, €11.99 a month' })).toBeOnTheScreen();
});

test('a purchase on that Paywall leads on to creating the second space', async () => {
	await pressButton('New space');

	await pressButton('Subscribe for €99.99 a year');
	await fillField('Name', 'Clinic B');
	await pressButton('Create');

	expect(await screen.findByRole('button', { name: /Clinic B/ })).toBeOnTheScreen();
});

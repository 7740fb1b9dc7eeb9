import { randomUUID } from 'node:crypto';
import { createDevice } from '../../../test/support/testDevice.js';
import { createTestServices } from '../../../test/support/testServices.js';

const SESSION = { token: 'token', user: { id: randomUUID() } };
const CHECK_IN = { spaceId: randomUUID(), patientId: randomUUID(), templateId: 'phq-2' };

let services;
let device;

beforeEach(async () => {
	services = createTestServices({});
	device = createDevice(services);
	await device.client.signIn(SESSION);
});

const startCheckIn = () => device.getAccount().checkIn.start(CHECK_IN);

test('does not start when the mode cannot be stored', async () => {
	services.keyValueStore.setFull(true);

	await expect(startCheckIn()).rejects.toThrow('failed');

	expect(device.getState('checkIn').current).toBeNull();
});

test('empties the clipboard when it starts', async () => {
	await services.clipboard.copyText('A note about another patient');

	await startCheckIn();

	expect(services.clipboard.getText()).toBe('');
});

test('stays on when the stored entry is unreadable', async () => {
	await startCheckIn();
	const { entries } = services.keyValueStore;
	entries.set(
		[...entries.keys()].find((key) => key.endsWith('/checkIn')),
		'corrupt',
	);

	const relaunchedDevice = await device.relaunch();

	expect(relaunchedDevice.getState('checkIn').current).not.toBeNull();
});

test('stays on when the prompt does not recognise the owner', async () => {
	await startCheckIn();
	services.biometrics.setState({ isRecognised: false });

	await device.getAccount().checkIn.end('Prompt');

	expect(device.getState('checkIn').current).toEqual(CHECK_IN);
});

test('is off after a relaunch once the owner has ended it', async () => {
	await startCheckIn();

	await device.getAccount().checkIn.end('Prompt');

	expect((await device.relaunch()).getState('checkIn').current).toBeNull();
});

test('ends when the user signs in again', async () => {
	await startCheckIn();

	await device.client.signIn(SESSION);

	expect(device.getState('checkIn').current).toBeNull();
});

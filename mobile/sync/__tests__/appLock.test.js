import { randomUUID } from 'node:crypto';
import { setImmediate as waitForPendingWrites } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { millisecondsInMinute } from 'date-fns/constants';
import { createManualClock } from '../../../test/support/manualClock.js';
import { createTestServices } from '../../../test/support/testServices.js';
import { createClient } from '../createClient.js';

const USER = { id: randomUUID(), email: 'ana@example.test' };

let uptimeClock;
let services;
let client;

beforeEach(async () => {
	jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
	uptimeClock = createManualClock();
	services = createTestServices({
		apiUrl: 'http://api.invalid',
		clock: createManualClock(),
		getUptimeMs: () => uptimeClock.now().getTime(),
	});
	services.network.setOnline(false);
	client = createClient(services);
	await client.start();
	await signIn();
});
afterEach(async () => {
	await client.stop();
	jest.useRealTimers();
});

const signIn = () => client.signIn({ token: 'token', user: USER });
const getLockState = () => client.sessionStore.getState().stores.lock.getState();
const unlockApp = () => client.sessionStore.getState().account.lock.unlock('Unlock');

/** No timer runs meanwhile, as in an app that is suspended or not running. */
function advanceClocks(minutes) {
	services.clock.advance({ minutes });
	uptimeClock.advance({ minutes });
}

async function stayInBackground(minutes) {
	services.appState.setActive(false);
	await waitForPendingWrites();
	advanceClocks(minutes);
}

async function returnFromBackground(minutes) {
	await stayInBackground(minutes);
	services.appState.setActive(true);
}

function stayInForeground(minutes) {
	for (let minute = 0; minute < minutes; minute += 1) {
		advanceClocks(1);
		jest.advanceTimersByTime(millisecondsInMinute);
	}
}

/** Replaces the client with one that has not started. Like a kill, stopping stores nothing. */
async function killApp() {
	await waitForPendingWrites();
	await client.stop();
	services.appState.setActive(true);
	client = createClient(services);
}

describe('timeout', () => {
	test('locks after 15 minutes in the background', async () => {
		await returnFromBackground(15);

		expect(getLockState().isLocked).toBe(true);
	});

	test('restarts at each return to the foreground', async () => {
		await returnFromBackground(14);

		await returnFromBackground(14);

		expect(getLockState().isLocked).toBe(false);
	});

	test('does not run in the foreground', () => {
		stayInForeground(30);

		expect(getLockState().isLocked).toBe(false);
	});

	test('is not restarted by a timer that runs in the background', async () => {
		await stayInBackground(10);
		jest.advanceTimersByTime(millisecondsInMinute);
		advanceClocks(10);

		services.appState.setActive(true);

		expect(getLockState().isLocked).toBe(true);
	});

	test('is not avoided by setting the clock back', async () => {
		await stayInBackground(120);

		services.clock.advance({ minutes: -115 });
		services.appState.setActive(true);

		expect(getLockState().isLocked).toBe(true);
	});

	test('locks when storage is full', async () => {
		services.keyValueStore.setFull(true);

		await returnFromBackground(15);

		expect(getLockState().isLocked).toBe(true);
	});
});

describe('relaunch', () => {
	test.each([
		[10, false],
		[15, true],
	])('%d minutes after a kill in the foreground has isLocked %s', async (minutes, isLocked) => {
		stayInForeground(30);
		await killApp();
		advanceClocks(minutes);

		await client.start();

		expect(getLockState().isLocked).toBe(isLocked);
	});

	test('counts the time in the background before the kill', async () => {
		await stayInBackground(10);
		await killApp();
		advanceClocks(5);

		await client.start();

		expect(getLockState().isLocked).toBe(true);
	});

	test('of a locked app is locked, whatever the clocks show', async () => {
		await returnFromBackground(15);
		await killApp();
		advanceClocks(-14);

		await client.start();

		expect(getLockState().isLocked).toBe(true);
	});

	test('is already locked when the session is published', async () => {
		await killApp();
		advanceClocks(15);
		const publishedValues = [];
		client.sessionStore.subscribe(() => publishedValues.push(getLockState().isLocked));

		await client.start();

		expect(publishedValues).toEqual([true]);
	});
});

describe('unlocking', () => {
	test('succeeds when the device recognises its owner', async () => {
		await returnFromBackground(15);

		await unlockApp();

		expect(getLockState().isLocked).toBe(false);
	});

	test('fails when the device does not recognise its owner', async () => {
		await returnFromBackground(15);
		services.biometrics.setState({ isRecognised: false });

		await unlockApp();

		expect(getLockState().isLocked).toBe(true);
	});

	test('fails with a passcode that was first set while the app was locked', async () => {
		services.biometrics.setState({ hasPasscode: false });
		await signIn();
		await stayInBackground(15);
		services.biometrics.setState({ hasPasscode: true });
		services.appState.setActive(true);

		await unlockApp();

		expect(getLockState()).toMatchObject({ isLocked: true, hasPasscode: false });
	});

	test('is not needed after a new sign-in', async () => {
		await returnFromBackground(15);
		await client.requireSignIn();

		await signIn();

		expect(getLockState().isLocked).toBe(false);
	});
});

import times from 'lodash/times.js';
import { buildMembership } from '../../../test/simulation/systemSteps.js';
import { buildPatient } from '../../../test/support/factories.js';
import { createMemoryServer } from '../../../test/support/memoryServer.js';
import { createDevice } from '../../../test/support/testDevice.js';
import { createTestServices } from '../../../test/support/testServices.js';

const PAGE_COUNT = 4;

/**
 * Returns a device that has yet to pull PAGE_COUNT pages of one patient each.
 * `onRequest(requestIndex, path)` runs before each of its requests reaches the server.
 */
async function createPagingDevice(onRequest) {
	const server = createMemoryServer({ pageSize: 1 });
	const user = server.createUser();
	server.setMembership(user.id, buildMembership('owner'));

	async function signInDevice(httpAdapter) {
		const device = createDevice(createTestServices({ httpAdapter }), server.space);
		await device.client.signIn({ token: server.createSession(user.id), user });
		return device;
	}

	const otherDevice = await signInDevice(server.httpAdapter);
	await otherDevice.getActions().createRecords(
		'patient',
		times(PAGE_COUNT, () => buildPatient()),
	);
	await otherDevice.sync();

	let requestCount = 0;
	return signInDevice(async (config) => {
		await onRequest(requestCount++, config.url);
		return server.httpAdapter(config);
	});
}

test('the next page is requested before the previous one is stored', async () => {
	const patientCounts = [];
	const device = await createPagingDevice(() =>
		patientCounts.push(device.listRecords('patient').length),
	);

	await device.sync();

	expect(patientCounts).toEqual([0, 0, 1, 2]);
});

test('a page is stored although the request for the next one fails', async () => {
	const device = await createPagingDevice((requestIndex) => {
		if (requestIndex === 1) throw new Error('Network Error');
	});

	await expect(device.sync()).rejects.toMatchObject({ code: 'network_error' });

	expect((await device.relaunch()).listRecords('patient')).toHaveLength(1);
});

test('a save during a long pull is pushed before the remaining pages', async () => {
	const paths = [];
	const device = await createPagingDevice(async (requestIndex, path) => {
		paths.push(path);
		if (requestIndex === 1) await device.getActions().createRecord('patient', buildPatient());
	});

	await device.sync();

	expect(paths.slice(0, 4)).toEqual(['/sync', '/sync', '/sync/push', '/sync']);
});

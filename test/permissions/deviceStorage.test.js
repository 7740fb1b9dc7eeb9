import { SECTIONS, buildUniformPermissions } from '@curvalis/domain/permissions/permissions';
import { eraseExpiredPatients } from '@curvalis/server/jobs/eraseExpiredPatients';
import { addDays } from 'date-fns';
import { changeAccess, signInUser } from '../support/apiUsers.js';
import { createMarkedSpace, findMarkers } from '../support/markedSpace.js';
import { createMember } from '../support/practice.js';
import { createTestDevice } from '../support/testDevice.js';
import { startTestServer } from '../support/testServer.js';
import { listVisibleMarkers } from './operations.js';
import { buildRights } from './subjects.js';

const ALL_EDIT = buildUniformPermissions('edit');

let server;
let owner;
let space;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space } = await createMarkedSpace(server, await signInUser(server)));
});
afterAll(() => server.stop());

async function createMemberDevice(permissions) {
	const member = await createMember(server, space, permissions);
	return { member, device: await createTestDevice({ server, user: member, space }) };
}

/** Decrypts everything that the device has stored, and returns the markers in it. */
async function findStoredMarkers(device) {
	const { storage } = device.getAccount();
	return findMarkers(await storage.readEntries(await storage.listNames()));
}

test.each(SECTIONS)('revoking %s leaves only the other content in storage', async (section) => {
	const { member, device } = await createMemberDevice(ALL_EDIT);
	const permissions = { ...ALL_EDIT, [section]: 'none' };
	await changeAccess(owner, space, member, { permissions });

	await device.sync();

	const expected = listVisibleMarkers(buildRights('member', permissions));
	expect(await findStoredMarkers(device)).toEqual(expected);
});

test.each(SECTIONS)('granting %s brings the content written before the grant', async (section) => {
	const { member, device } = await createMemberDevice({ ...ALL_EDIT, [section]: 'none' });
	await changeAccess(owner, space, member, { permissions: ALL_EDIT });

	await device.sync();

	const expected = listVisibleMarkers(buildRights('member', ALL_EDIT));
	expect(await findStoredMarkers(device)).toEqual(expected);
});

test('a permission change adds nothing to the rejected list', async () => {
	const { member, device } = await createMemberDevice(ALL_EDIT);
	await changeAccess(owner, space, member, { permissions: { documents: 'view' } });

	await device.sync();

	expect(device.listRejectedItems()).toEqual([]);
});

test.each([
	['identity', 'patient'],
	['notes', 'note'],
	['notes', 'attachment'],
])('revoking %s leaves no hidden content in a pending %s delete', async (section, entity) => {
	const { member, device } = await createMemberDevice(ALL_EDIT);
	for (const record of device.listRecords(entity)) {
		await device.getActions().deleteRecord(entity, record);
	}
	const permissions = { ...ALL_EDIT, [section]: 'none' };
	await changeAccess(owner, space, member, { permissions });

	await device.sync();

	const visibleMarkers = listVisibleMarkers(buildRights('member', permissions));
	expect(visibleMarkers).toEqual(expect.arrayContaining(await findStoredMarkers(device)));
});

test("removing a member empties their device's storage", async () => {
	const { member, device } = await createMemberDevice(ALL_EDIT);
	await owner.delete(`/spaces/${space.id}/members/${member.user.id}`).expect(204);

	await device.sync();

	expect(await findStoredMarkers(device)).toEqual([]);
});

test("deleting the space empties a member's storage", async () => {
	const { device } = await createMemberDevice(ALL_EDIT);
	await owner.delete(`/spaces/${space.id}`).expect(204);

	await device.sync();

	expect(await findStoredMarkers(device)).toEqual([]);
});

test("a transfer moves the deleted patients to the new owner's device", async () => {
	const ownerDevice = await createTestDevice({ server, user: owner, space });
	const { member, device: memberDevice } = await createMemberDevice({});
	await owner.put(`/spaces/${space.id}/ownership-offer`, { userId: member.user.id }).expect(204);
	await member.post(`/spaces/${space.id}/ownership-offer/accept`).expect(204);

	await Promise.all([ownerDevice.sync(), memberDevice.sync()]);

	expect(await findStoredMarkers(ownerDevice)).not.toContain('deletedPatient');
	expect(await findStoredMarkers(memberDevice)).toContain('deletedPatient');
});

test("erasure removes a deleted patient from the owner's storage", async () => {
	const device = await createTestDevice({ server, user: owner, space });
	const clock = { now: () => addDays(new Date(), 31) };
	await eraseExpiredPatients({ ...server.dependencies, clock });

	await device.sync();

	expect(await findStoredMarkers(device)).not.toContain('deletedPatient');
});

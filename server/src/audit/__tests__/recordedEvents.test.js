import { changeAccess, signInUser } from '../../../../test/support/apiUsers.js';
import { uploadAttachment } from '../../../../test/support/attachments.js';
import { readAuditEvents } from '../../../../test/support/audit.js';
import { buildUpdate, pushChanges } from '../../../../test/support/changes.js';
import { createMarkedSpace, findMarkers } from '../../../../test/support/markedSpace.js';
import { createMember, createPractice } from '../../../../test/support/practice.js';
import { startTestServer } from '../../../../test/support/testServer.js';

let server;
let owner;
let space;
let patient;
let member;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
	member = await createMember(server, space, { identity: 'edit', documents: 'view' });
});
afterAll(() => server.stop());

const readLatestEvent = async (reader = owner) => (await readAuditEvents(reader, space))[0];

describe('records and files', () => {
	test('an update names its author, its patient and the changed fields', async () => {
		await pushChanges(member, [buildUpdate('patient', patient, { lastName: 'Changed' })]);

		expect(await readLatestEvent()).toMatchObject({
			kind: 'change',
			action: 'record_updated',
			actorId: member.user.id,
			patientId: patient.id,
			entity: 'patient',
			changedFields: ['lastName'],
		});
	});

	test('an upload is recorded as a created attachment', async () => {
		const { id: entityId } = await uploadAttachment(owner, patient);

		expect(await readLatestEvent()).toMatchObject({ action: 'record_created', entityId });
	});

	test('a download names the member and the attachment', async () => {
		const { id: entityId } = await uploadAttachment(owner, patient);

		await member.get(`/attachments/${entityId}`).expect(200);

		expect(await readLatestEvent()).toMatchObject({
			action: 'attachment_downloaded',
			actorId: member.user.id,
			patientId: patient.id,
			entityId,
		});
	});

	test('no event holds any content of a record', async () => {
		await createMarkedSpace(server, await signInUser(server));

		const { rows } = await server.pool.query('SELECT * FROM audit_events');

		expect(findMarkers(rows)).toEqual([]);
	});
});

describe('an invitation', () => {
	const access = { role: 'member', permissions: { notes: 'edit' } };
	let invitee;
	let invitation;

	beforeEach(async () => {
		invitee = await signInUser(server);
		const values = { email: invitee.user.email, ...access };
		({ invitation } = (await owner.post(`/spaces/${space.id}/invitations`, values)).body);
	});

	test('is recorded with its address and access', async () => {
		expect(await readLatestEvent()).toMatchObject({
			action: 'invitation_sent',
			invitedEmail: invitee.user.email,
			access,
		});
	});

	test('is recorded when revoked', async () => {
		await owner.delete(`/spaces/${space.id}/invitations/${invitation.id}`);

		expect(await readLatestEvent()).toMatchObject({ action: 'invitation_revoked' });
	});

	test.each([
		['accept', 'invitation_accepted'],
		['decline', 'invitation_declined'],
	])('is recorded when the invitee calls %s', async (answer, action) => {
		await invitee.post(`/invitations/${invitation.id}/${answer}`);

		expect(await readLatestEvent()).toMatchObject({ action, actorId: invitee.user.id });
	});
});

describe('a membership', () => {
	test('a change of access is recorded with the new permissions', async () => {
		await changeAccess(owner, space, member, { permissions: { notes: 'view' } });

		expect(await readLatestEvent()).toMatchObject({
			action: 'access_changed',
			memberId: member.user.id,
			access: { role: 'member', permissions: { identity: 'none', notes: 'view' } },
		});
	});

	test('saving the same access records nothing', async () => {
		const expectedEvent = await readLatestEvent();

		await changeAccess(owner, space, member, {
			permissions: { identity: 'edit', documents: 'view' },
		});

		expect(await readLatestEvent()).toEqual(expectedEvent);
	});

	test('a removal is recorded with the name of the member', async () => {
		await owner.delete(`/spaces/${space.id}/members/${member.user.id}`);

		expect(await readLatestEvent()).toMatchObject({
			action: 'member_removed',
			memberName: member.user.displayName,
		});
	});

	test('leaving is recorded', async () => {
		await member.delete(`/spaces/${space.id}/members/${member.user.id}`);

		expect(await readLatestEvent()).toMatchObject({ action: 'member_left' });
	});

	test('deleting the account is recorded with the name and without the address', async () => {
		await member.delete('/me', { email: member.user.email });

		expect(await readLatestEvent()).toMatchObject({
			action: 'account_deleted',
			actorName: member.user.displayName,
			actorEmail: null,
		});
	});

	test('a new display name leaves earlier events as they were', async () => {
		await owner.patch('/me', { displayName: 'Someone Else' }).expect(200);

		expect((await readLatestEvent()).actorName).toBe(owner.user.displayName);
	});
});

describe('an ownership offer', () => {
	const getOfferPath = () => `/spaces/${space.id}/ownership-offer`;

	beforeEach(() => owner.put(getOfferPath(), { userId: member.user.id }).expect(204));

	test('is recorded with its recipient', async () => {
		expect(await readLatestEvent()).toMatchObject({
			action: 'ownership_offered',
			memberId: member.user.id,
		});
	});

	test('is recorded when withdrawn', async () => {
		await owner.delete(getOfferPath());

		expect(await readLatestEvent()).toMatchObject({ action: 'ownership_offer_withdrawn' });
	});

	test('is recorded when declined', async () => {
		await member.post(`${getOfferPath()}/decline`);

		expect(await readLatestEvent()).toMatchObject({ action: 'ownership_declined' });
	});

	test('is recorded with the previous owner when accepted', async () => {
		await member.post(`${getOfferPath()}/accept`);

		expect(await readLatestEvent(member)).toMatchObject({
			action: 'ownership_accepted',
			actorId: member.user.id,
			memberId: owner.user.id,
		});
	});
});

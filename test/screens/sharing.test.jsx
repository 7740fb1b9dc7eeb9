import { screen, waitFor } from '@testing-library/react-native';
import { changeAccess, createSpace, signInUser } from '../support/apiUsers.js';
import { buildDelete, pullAll, pushChanges, pushRecord } from '../support/changes.js';
import { buildNote } from '../support/factories.js';
import { createMember, createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { selectSectionLevel } from '../support/sharingActions.js';
import { createTestDevice, saveNoteDraft } from '../support/testDevice.js';

let server;
let owner;
let space;
let patient;
let member;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
	member = await createMember(server, space, {
		identity: 'edit',
		treatments: 'view',
		notes: 'edit',
	});
	await member.patch('/me', { displayName: 'Jonas Lind' });
});

const renderAt = (location, user = owner) => renderApp({ server, user, space, location });
const fetchSpaces = async (apiUser) => (await apiUser.get('/spaces')).body.spaces;
const fetchInvitations = async (apiUser) => (await apiUser.get('/invitations')).body.invitations;
const offerOwnership = () =>
	owner.put(`/spaces/${space.id}/ownership-offer`, { userId: member.user.id }).expect(204);

async function createInvitee() {
	const invitee = await signInUser(server);
	const values = { email: invitee.user.email, role: 'member', permissions: {} };
	await owner.post(`/spaces/${space.id}/invitations`, values).expect(201);
	return invitee;
}

describe('the owner', () => {
	test('renames the space', async () => {
		await renderAt('/space-settings');
		await pressButton('Rename space');
		await fillField('Name', 'Ward 7');

		await pressButton('Save');

		expect(await screen.findByText('Ward 7')).toBeOnTheScreen();
	});

	test("sees a member's changed access in the list", async () => {
		await renderAt('/space-settings');
		await pressButton(/Jonas Lind/);
		await selectSectionLevel('Calendar', 'Edit');

		await pressButton('Save');

		expect(await screen.findByText('Edits 3 · Views 1 · 3 hidden')).toBeOnTheScreen();
	});

	test('removes a member', async () => {
		await renderAt(`/member-access?userId=${member.user.id}`);
		await pressButton('Remove from space');

		await pressButton('Remove');

		await screen.findByText('Jonas Lind was removed');
		expect(await fetchSpaces(member)).toEqual([]);
	});

	test('revokes an invitation', async () => {
		const invitee = await createInvitee();
		await renderAt('/space-settings');
		await pressButton(invitee.user.email);
		await pressButton('Revoke invitation');

		await pressButton('Revoke');

		await screen.findByText('Invitation revoked');
		expect(await fetchInvitations(invitee)).toEqual([]);
	});

	test('keeps the typed address when inviting fails offline', async () => {
		const { services } = await renderAt('/invitation-form');
		await fillField('E-mail address', 'noah@example.test');
		services.network.setOnline(false);
		await screen.findByText('Connection needed to send an invitation');

		await pressButton('Invite');

		expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
		expect(screen.getByDisplayValue('noah@example.test')).toBeOnTheScreen();
	});

	test("gets a member's settings once their ownership offer is accepted", async () => {
		await renderAt('/space-settings');
		await pressButton('Transfer ownership');
		await pressButton(member.user.email);
		await pressButton('Send offer');
		await screen.findByText('Withdraw ownership offer');

		await member.post(`/spaces/${space.id}/ownership-offer/accept`);

		expect(await screen.findByText(/Owned by Jonas Lind/)).toBeOnTheScreen();
	});

	test('deletes the space only after typing its name', async () => {
		await renderAt('/delete-space');
		await pressButton('Delete this space');
		await screen.findByText('Type the name of the space as shown at the top.');
		await fillField('Name of the space', 'Clinic A');

		await pressButton('Delete this space');

		expect(await screen.findByText('No spaces yet')).toBeOnTheScreen();
	});
});

describe('a member', () => {
	test('loses the open Treatments tab when the section is revoked', async () => {
		await renderAt(`/patient/${patient.id}?tab=treatments`, member);
		await screen.findByRole('tab', { name: 'Treatments' });

		await changeAccess(owner, space, member, { permissions: { identity: 'view' } });

		await screen.findByRole('tab', { name: 'Summary', selected: true });
		expect(screen.queryByRole('tab', { name: 'Treatments' })).not.toBeOnTheScreen();
	});

	test('with a draft leaves only after a warning about it', async () => {
		const device = await createTestDevice({ server, user: member, space });
		await saveNoteDraft(device, patient, 'Unfinished');
		await renderApp({ server, services: device.services, location: '/space-settings' });
		await pressButton('Leave space');
		await screen.findByText(/1 change, draft or file has not been sent/);

		await pressButton('Leave without sending');

		expect(await screen.findByText('No spaces yet')).toBeOnTheScreen();
	});

	test('who owns a space gets the Paywall on accepting a second one', async () => {
		await createSpace(member, 'Own space');
		await offerOwnership();
		await renderAt('/invitations', member);

		await pressButton('Accept Clinic A');

		expect(await screen.findByRole('heading', { name: 'Curvalis Premium' })).toBeOnTheScreen();
	});

	test("is refused at a link to an owner's sheet", async () => {
		await renderAt('/invitation-form', member);

		expect(await screen.findByText('Only the owner can do this')).toBeOnTheScreen();
	});

	test('without edit on every section has no "Delete patient"', async () => {
		await renderAt(`/patient/${patient.id}`, member);

		await pressButton('More actions');

		await screen.findByRole('button', { name: /^Edit/ });
		expect(screen.queryByText('Delete patient')).not.toBeOnTheScreen();
	});
});

test('a declined invitation leaves the list', async () => {
	await renderApp({ server, user: await createInvitee(), location: '/invitations' });
	await pressButton('Decline Clinic A');

	await pressButton('Decline');

	expect(await screen.findByText('No invitations')).toBeOnTheScreen();
});

test('a patient deleted offline is deleted for the members on reconnection', async () => {
	const { services } = await renderAt(`/patient/${patient.id}`);
	services.network.setOnline(false);
	await pressButton('More actions');
	await pressButton('Delete patient');
	await screen.findByText(/can restore it for 30 days/);
	await pressButton('Delete');
	await screen.findByText('Patient deleted');

	services.network.setOnline(true);

	await waitFor(async () => {
		expect((await pullAll(member)).records.patient[0].deletedAt).not.toBeNull();
	});
});

test("a restored patient's notes return to a member's device", async () => {
	await pushRecord(owner, space, 'note', buildNote({ patientId: patient.id, text: 'First' }));
	await pushChanges(owner, [buildDelete('patient', patient)]);
	const memberDevice = await createTestDevice({ server, user: member, space });
	await renderAt('/recently-deleted');
	await screen.findByText('30 days left');

	await pressButton('Restore Moreau, Hélène');

	await waitFor(async () => {
		await memberDevice.sync();
		expect(memberDevice.listNoteTexts()).toEqual(['First']);
	});
});

import { screen } from '@testing-library/react-native';
import { createUniqueEmail, signInUser } from '../support/apiUsers.js';
import { pushRecord } from '../support/changes.js';
import { buildNote, buildTreatment } from '../support/factories.js';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { selectSectionLevel } from '../support/sharingActions.js';

let server;
beforeAll(async () => {
	server = await startServerProcess();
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

test('a colleague invited with notes=view and treatments=none has no Treatments tab and cannot edit notes', async () => {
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

import { screen } from '@testing-library/react-native';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { buildPdfBytes } from '../support/sampleFiles.js';
import { pressButton } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';

let server;
beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());

test('importing a 30 MB PDF is rejected with a size message, before the file is read', async () => {
	const { owner, patient } = await createPractice(server);
	const { services } = await renderApp({ server, user: owner, location: `/patient/${patient.id}` });
	const readFile = jest.spyOn(services.temporaryFiles, 'readFile');
	const bytes = buildPdfBytes('Scan', 30 * 1024 * 1024);
	services.documentPicker.queueFile({ name: 'scan.pdf', mime: 'application/pdf', bytes });

	await pressButton('Add to record');
	await pressButton('Add document or photo');
	await pressButton(/Import a file/);

	expect(await screen.findByText('This file is 30 MB. The limit is 25 MB.')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
	expect(readFile).not.toHaveBeenCalled();
});

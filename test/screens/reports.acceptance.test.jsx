import { waitFor } from '@testing-library/react-native';
import { readReportText } from '../support/readReportText.js';
import { renderApp } from '../support/renderApp.jsx';
import { createReportPractice } from '../support/reportPractice.js';
import { pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';

let server;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());

test('the report of a consultation is saved under Documents with its score and curve', async () => {
	const { owner, space } = await createReportPractice(server);
	const { services } = await renderApp({ server, user: owner, space });
	await pressButton(/Moreau, Hélène/);
	await pressControl('tab', 'Timeline');
	await pressButton(/Consultation · Follow-up/);

	await pressButton('Generate report');
	await pressButton('Preview report');
	await pressButton('Save');
	await pressButton('Done');
	await pressButton('Back');
	await pressControl('tab', 'Documents');
	await pressButton(/^Report \d+ /);
	await pressButton('Share');

	await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
	const text = readReportText(services.sharing.sharedFiles[0].bytes);
	expect(text).toMatch(/PHQ-9 .* 13 \/ 27 Moderate .* 3 Aug 2 Nov Minimal Mild/);
});

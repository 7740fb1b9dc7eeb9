import { readFile } from 'node:fs/promises';
import { startBrowserStack } from '../support/browser/startBrowserStack.js';
import { readPdfPages } from '../support/readPdfPages.js';
import { createReportPractice } from '../support/reportPractice.js';

let stack;

beforeAll(async () => {
	stack = await startBrowserStack();
});
afterAll(() => stack.stop());

function pressButton(page, name) {
	return page.getByRole('button', { name, exact: true }).click();
}

async function readSharedPdf(page) {
	const download = page.waitForEvent('download');
	await pressButton(page, 'Share');
	return readPdfPages(await readFile(await (await download).path()));
}

test('the PDF that a consultation saves under Documents has the score and the labels of its curve', async () => {
	const { owner, patient } = await createReportPractice(stack.server);
	const location = `/patient/${patient.id}?tab=timeline`;
	const page = await stack.openDevice({ login: owner, location });

	await pressButton(page, /Consultation · Follow-up/);
	await pressButton(page, 'Generate report');
	await pressButton(page, 'Preview report');
	await pressButton(page, 'Save');
	await pressButton(page, 'Done');
	await pressButton(page, 'Back');
	await page.getByRole('tab', { name: 'Documents' }).click();
	await pressButton(page, /^Report \d+ /);
	const [firstPage] = await readSharedPdf(page);

	const curveLabels = ['7', '13', '3 Aug', '2 Nov', 'Minimal', 'Mild', 'Severe'];
	expect(firstPage.text).toMatch(/PHQ-9 .* 13 \/ 27 Moderate Up 6 · worse/);
	expect(firstPage.runs.map(({ text }) => text)).toEqual(expect.arrayContaining(curveLabels));
});

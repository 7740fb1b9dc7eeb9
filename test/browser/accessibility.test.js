import { getPatientId } from '../../dev/seed/patients.mjs';
import { findAccessibilityProblems } from '../support/browser/findAccessibilityProblems.js';
import { startBrowserStack } from '../support/browser/startBrowserStack.js';

const PATIENT_ID = getPatientId('moreau');

let stack;
let page;

beforeAll(async () => {
	stack = await startBrowserStack();
});
afterEach(() => page.context().close());
afterAll(() => stack.stop());

function waitForFocus(label) {
	return page.getByLabel(label).and(page.locator(':focus')).waitFor();
}

test.each([
	['the patient list and a record', `/patient/${PATIENT_ID}`, 'Needs review'],
	['the calendar', '/calendar', 'Everyone'],
	['the scores', '/scores', 'Body Mass Index'],
	['the menu and the account', '/more', 'Curvalis Premium'],
	['a consultation', `/consultation?patientId=${PATIENT_ID}`, 'Reason'],
	['an evaluation form', `/evaluation-form?patientId=${PATIENT_ID}&templateId=phq-9`, 'Not at all'],
])('has no accessibility problem in %s', async (_title, location, loadedText) => {
	page = await stack.openDevice({ login: 'owner', size: 'tablet', location });
	await page.getByText(loadedText).first().waitFor();

	expect(await findAccessibilityProblems(page)).toEqual([]);
});

test('registers a patient with the keyboard alone', async () => {
	page = await stack.openDevice({ login: 'owner', size: 'tablet', location: '/patient-form' });
	await waitForFocus('Last name');

	await page.keyboard.type('Abara');
	await page.keyboard.press('Enter');
	await waitForFocus('First name');
	await page.keyboard.type('Nneka');
	await page.keyboard.press('Tab');
	await page.keyboard.type('02051990');
	// Through both names to Save.
	for (let pressCount = 0; pressCount < 3; pressCount++) await page.keyboard.press('Shift+Tab');
	await page.keyboard.press('Enter');

	expect(await page.getByRole('heading', { name: /^Abara/ }).textContent()).toBe('Abara, Nneka');
});

import { createUniqueEmail } from '../support/apiUsers.js';
import { startBrowserStack } from '../support/browser/startBrowserStack.js';
import { buildPhq9Answers } from '../support/factories.js';

let stack;

beforeAll(async () => {
	stack = await startBrowserStack();
});
afterAll(() => stack.stop());

function pressButton(page, name) {
	return page.getByRole('button', { name, exact: true }).click();
}

async function signIn(page, email) {
	await page.getByLabel('E-mail address').fill(email);
	await pressButton(page, 'Send code');
	await page.getByText('Check your e-mail').waitFor();
	await page.getByLabel('Sign-in code').fill(await stack.server.mailbox.getLatestCode(email));
}

async function createProfileAndSpace(page) {
	await page.getByLabel('Display name').fill('Inês Costa');
	await page.getByRole('radio', { name: 'Physiotherapist' }).click();
	await pressButton(page, 'Continue');
	await pressButton(page, 'New space');
	await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Clinic A');
	await pressButton(page, 'Create');
}

async function addPatient(page) {
	await pressButton(page, 'Add patient');
	await page.getByLabel('Last name').fill('Moreau');
	await page.getByLabel('First name').fill('Hélène');
	await page.getByLabel('Birth date').fill('14031959');
	await pressButton(page, 'Save');
}

async function completePhq9(page, total) {
	for (const [itemKey, optionIndex] of Object.entries(buildPhq9Answers(total))) {
		await page.getByTestId(`item-${itemKey}`).getByRole('radio').nth(optionIndex).click();
	}
	await pressButton(page, 'Save');
	await page.getByTestId('score-total').getByText(`${total} / 27`).waitFor();
}

test('two PHQ-9 results of a new patient appear as a curve on a second device', async () => {
	const email = createUniqueEmail();
	const pageErrors = [];
	const onError = (message) => pageErrors.push(message);
	const firstDevice = await stack.openDevice({ onError });
	await signIn(firstDevice, email);
	await createProfileAndSpace(firstDevice);
	await pressButton(firstDevice, /Clinic A/);
	await addPatient(firstDevice);

	await pressButton(firstDevice, 'Choose a score');
	await firstDevice.getByRole('searchbox').fill('phq9');
	await pressButton(firstDevice, /^PHQ-9/);
	await completePhq9(firstDevice, 8);
	await pressButton(firstDevice, 'Repeat');
	await completePhq9(firstDevice, 16);

	const secondDevice = await stack.openDevice({ onError });
	await signIn(secondDevice, email);
	await pressButton(secondDevice, /Clinic A/);
	await pressButton(secondDevice, /Moreau, Hélène/);
	await secondDevice.getByRole('tab', { name: 'Charts' }).click();
	const curve = secondDevice.getByRole('img', { name: /^PHQ-9 curve/ });
	expect(await curve.getAttribute('aria-label')).toMatch(/2 points, from 8 on .+ to 16 on/);
	expect(pageErrors).toEqual([]);
});

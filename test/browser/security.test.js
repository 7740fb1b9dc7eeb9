import { signInUser } from '../support/apiUsers.js';
import {
	addVirtualAuthenticator,
	lockApp,
	setBiometrics,
} from '../support/browser/securityActions.js';
import { startBrowserStack } from '../support/browser/startBrowserStack.js';

let stack;
let page;

beforeAll(async () => {
	stack = await startBrowserStack();
});
beforeEach(async () => {
	page = await stack.openDevice({ login: await signInUser(stack.server), location: '/account' });
});
afterEach(() => page.context().close());
afterAll(() => stack.stop());

function pressButton(name, container = page) {
	return container.getByRole('button', { name, exact: true }).click();
}

function readText(pattern) {
	return page.getByText(pattern).textContent();
}

describe('a passkey in the virtual authenticator', () => {
	beforeEach(async () => {
		await addVirtualAuthenticator(page);
		await pressButton('Passkeys');
		await pressButton('Add a passkey');
		await page.getByText('Not used yet').waitFor();
	});

	async function signOut() {
		await pressButton('Back');
		await pressButton('Sign out');
		await pressButton('Sign out', page.getByRole('alertdialog').first());
	}

	test('signs its user in without a code', async () => {
		await signOut();

		await pressButton('Sign in with a passkey');

		expect(await readText(/^No spaces/)).toBe('No spaces yet');
	});

	test('is refused after it was removed from the account', async () => {
		await pressButton(/^Remove /);
		await pressButton('Remove passkey');
		await page.getByText('Sign in without a code').waitFor();
		await signOut();

		await pressButton('Sign in with a passkey');

		expect(await readText(/^This passkey/)).toContain('was not accepted');
	});

	test('cannot be added a second time', async () => {
		await pressButton('Add a passkey');

		expect(await readText(/^This device/)).toContain('already has a passkey');
	});
});

test('an open sheet keeps its text behind the lock', async () => {
	await pressButton('Edit profile');
	await page.getByLabel('Display name').fill('Inês Costa');
	await lockApp(page);

	await setBiometrics(page, { isRecognised: true });
	await pressButton('Unlock');

	expect(await page.getByRole('textbox', { name: 'Display name' }).inputValue()).toBe('Inês Costa');
});

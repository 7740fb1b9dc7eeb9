import { LOCK_TIMEOUT_MINUTES } from '@curvalis/domain/security/isLockRequired';
import { addMinutes } from 'date-fns';

/** Gives `page` a built-in authenticator that recognises its user without a prompt. */
export async function addVirtualAuthenticator(page) {
	const devToolsSession = await page.context().newCDPSession(page);
	await devToolsSession.send('WebAuthn.enable');
	await devToolsSession.send('WebAuthn.addVirtualAuthenticator', {
		options: {
			protocol: 'ctap2',
			transport: 'internal',
			hasResidentKey: true,
			hasUserVerification: true,
			isUserVerified: true,
		},
	});
}

/** `changes` is `{ hasPasscode?, isRecognised? }`, for the stand-in in dev/fakes/biometrics.js. */
export function setBiometrics(page, changes) {
	return page.evaluate((state) => Object.assign(globalThis.previewBiometrics, state), changes);
}

/** Brings the app to the foreground after the lock timeout, with nobody to answer the prompt. */
export async function lockApp(page) {
	await setBiometrics(page, { isRecognised: false });
	await page.clock.setSystemTime(addMinutes(new Date(), LOCK_TIMEOUT_MINUTES + 1));
	await page.evaluate(() => globalThis.document.dispatchEvent(new Event('visibilitychange')));
	await page.getByText('Curvalis is locked').waitFor();
}

import qrCode from 'qrcode-terminal';
import { TEST_LOGINS } from './seed/testLogins.mjs';

export function printMessage({ to, subject, code }) {
	console.log(code ? `\nCode for ${to}: ${code}\n` : `\nMail for ${to}: ${subject}\n`);
}

export function printSummary({ phoneUrl, previewUrl, inboxUrl, storeUrl, apiUrl }) {
	const loginLines = Object.values(TEST_LOGINS).map(
		({ email, displayName, description }) => `  ${email}  ${displayName}, ${description}`,
	);
	console.log('\nCurvalis is running. Scan this code on a phone that has Expo Go:\n');
	qrCode.generate(phoneUrl, { small: true });
	console.log(`  Phone    ${phoneUrl}
  Preview  ${previewUrl}
  Inbox    ${inboxUrl}
  Store    ${storeUrl}
  API      ${apiUrl}

Test logins (the sign-in code appears here and in the inbox):
${loginLines.join('\n')}

Press Ctrl-C to stop.
`);
}

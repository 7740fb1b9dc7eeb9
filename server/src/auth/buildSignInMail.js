import { CODE_LIFETIME_MINUTES } from './signInCodes.js';

const INTRODUCTION = 'Your Curvalis sign-in code is';
const VALIDITY_NOTICE = `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`;
const UNREQUESTED_NOTICE = 'If you did not ask for this code, you can ignore this message.';

/** The subject omits `code`, because a locked phone shows subjects in its notifications. */
export function buildSignInMail({ email, code }) {
	return {
		to: email,
		subject: 'Your Curvalis sign-in code',
		text: `${INTRODUCTION} ${code}\n\n${VALIDITY_NOTICE}\n\n${UNREQUESTED_NOTICE}\n`,
		html: `<div style="font-family: system-ui, sans-serif; font-size: 16px; max-width: 480px">
	<p>${INTRODUCTION}</p>
	<p style="font-size: 32px; font-weight: 700; letter-spacing: 6px; margin: 16px 0">${code}</p>
	<p>${VALIDITY_NOTICE}</p>
	<p style="font-size: 14px">${UNREQUESTED_NOTICE}</p>
</div>`,
	};
}

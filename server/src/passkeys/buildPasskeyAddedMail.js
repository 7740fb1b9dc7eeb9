/** A passkey gives lasting access, so the owner of the account is told about each new one. */
export function buildPasskeyAddedMail({ email }) {
	return {
		to: email,
		subject: 'A passkey was added to your Curvalis account',
		text: `A passkey was just added to your Curvalis account. It signs in without an e-mailed code.

If this was not you, open Account in Curvalis, remove the passkey and sign out your other devices.
`,
	};
}

/** The `biometrics` service of a device that has a passcode and recognises its owner, by default. */
export function createTestBiometrics() {
	const state = { hasPasscode: true, isRecognised: true };
	return {
		hasPasscode: async () => state.hasPasscode,
		authenticate: async () => state.hasPasscode && state.isRecognised,
		/** `changes` is `{ hasPasscode?, isRecognised? }`. */
		setState: (changes) => Object.assign(state, changes),
	};
}

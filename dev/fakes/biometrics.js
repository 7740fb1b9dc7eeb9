/** Browser stand-in for the device's prompt. Browser tests replace it with `previewBiometrics`. */
export const biometrics = {
	hasPasscode: async () => window.previewBiometrics?.hasPasscode ?? true,
	authenticate: async (promptMessage) =>
		window.previewBiometrics?.isRecognised ??
		window.confirm(`${promptMessage}\n\nOK stands in for a face, fingerprint or passcode.`),
};

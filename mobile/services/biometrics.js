import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** The device's own check of its owner: face, fingerprint or passcode. */
export const biometrics = {
	/** Resolves false on a device with no passcode, where `authenticate` cannot succeed. */
	async hasPasscode() {
		return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
	},

	/** Shows the system prompt, and resolves whether the owner was recognised. */
	async authenticate(promptMessage) {
		const { success } = await authenticateAsync({ promptMessage });
		return success;
	},
};

const ENTRY_NAME = 'checkIn';

/** Ends a stored check-in, for a user who has just signed in. Its answers stay as a draft. */
export function resetCheckIn({ storage }) {
	return storage.removeEntries([ENTRY_NAME]);
}

/**
 * Keeps the running check-in as `current` in the zustand `store`, or null when there is none. It is
 * `{ spaceId, patientId, templateId, templateVersion, side?, site?, consultationId? }`, and gains
 * `evaluationId` once the answers are saved. Every change reaches storage first and `store` second.
 */
export async function loadCheckIn({ services, storage, allNames, store }) {
	if (allNames.includes(ENTRY_NAME)) {
		// An unreadable entry names no questionnaire, but still confines the app.
		store.setState({ current: (await storage.readValue(ENTRY_NAME)) ?? {} });
	}

	async function writeCheckIn(checkIn) {
		await storage.writeValue(ENTRY_NAME, checkIn);
		store.setState({ current: checkIn });
	}

	return {
		async start(checkIn) {
			// Text copied from a record could be pasted into an answer.
			await services.clipboard.copyText('');
			await writeCheckIn(checkIn);
		},

		markSaved: (evaluationId) => writeCheckIn({ ...store.getState().current, evaluationId }),

		/** Shows the device's prompt, and resolves whether it recognised the owner and so ended. */
		async end(promptMessage) {
			if (!(await services.biometrics.authenticate(promptMessage))) return false;
			await resetCheckIn({ storage });
			store.setState({ current: null });
			return true;
		},
	};
}

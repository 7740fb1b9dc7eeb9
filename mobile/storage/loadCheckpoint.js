export const CHECKPOINT_ENTRY_NAME = 'checkpoint';

const INITIAL_CHECKPOINT = {
	cursor: null,
	/** Space id to the `syncEpoch` under which its cached records were pulled. */
	epochs: {},
	spaces: null,
	subscription: null,
	pulledSpaceIds: [],
	lastSyncedAt: null,
};

/** Loads the pull's progress. It is written after the records that it covers, never before. */
export async function loadCheckpoint({ storage, store }) {
	let checkpoint = (await storage.readValue(CHECKPOINT_ENTRY_NAME)) ?? INITIAL_CHECKPOINT;
	const { spaces, subscription, pulledSpaceIds, lastSyncedAt } = checkpoint;
	store.setState({ spaces, subscription, pulledSpaceIds, lastSyncedAt });

	return {
		getValue: () => checkpoint,

		async saveFields(fields) {
			const newCheckpoint = { ...checkpoint, ...fields };
			await storage.writeValue(CHECKPOINT_ENTRY_NAME, newCheckpoint);
			checkpoint = newCheckpoint;
		},
	};
}

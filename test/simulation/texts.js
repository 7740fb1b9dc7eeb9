/** The free-text field that the simulated users write in each entity. */
export const TEXT_FIELDS = { patient: 'contacts', note: 'text', consultation: 'note' };

const TEXT_PATTERN = /<text \d+>/g;

/** Returns the simulated texts found anywhere in `value`. */
export function findTexts(value) {
	return JSON.stringify(value ?? null).match(TEXT_PATTERN) ?? [];
}

/** Gives out unique texts, and tracks those that the system must still hold at the end. */
export function createTextLedger() {
	const requiredTexts = new Set();
	/** Texts that a user sent again after the server may have applied them. */
	const resentTexts = new Set();
	let textCount = 0;

	return {
		requiredTexts,
		resentTexts,

		createText() {
			textCount += 1;
			return `<text ${textCount}>`;
		},

		/** Records that a user saw the texts in `value` and chose to remove them. */
		releaseTexts(value) {
			for (const text of findTexts(value)) requiredTexts.delete(text);
		},
	};
}

/** Returns the texts that a user can reach in the server's `records`, if need be by a restore. */
export function listServerTexts(records) {
	const isKept = ({ deletedAt, resolvedAt }) => !deletedAt && !resolvedAt;
	const { patient, ...otherRecords } = records;
	return findTexts([patient, Object.values(otherRecords).flat().filter(isKept)]);
}

/** Returns what the user can copy from `item` of the rejected list. */
export function getRejectedContent(item) {
	return item.change?.payload ?? item.draft ?? item.record;
}

/** Returns the texts in the queue, the drafts and the rejected list of `app`. */
export function listUnsentTexts(app) {
	return findTexts([
		app.listPendingItems().map(({ change }) => change.payload),
		app.getState('drafts').items,
		app.listRejectedItems().map(getRejectedContent),
	]);
}

import { isDeepStrictEqual } from 'node:util';
import { TEXT_FIELDS, findTexts } from './texts.js';

function listFieldTexts(records) {
	return Object.entries(TEXT_FIELDS).flatMap(([entity, field]) =>
		findTexts(records[entity].map((record) => record[field])),
	);
}

/**
 * Sits in front of `server` and looks for a change that is applied twice. Exactly one change writes
 * each text, so a text that comes back to its field, or is stored in two records, is proof of one.
 * It collects `violations`, because the client would take a thrown error for a network failure.
 */
export function createPushMonitor({ server, ledger }) {
	const violations = [];
	const sentChanges = new Map();
	const seenTexts = new Set();
	let previousTexts = [];
	let preRestoreChangeIds = new Set();

	const isSentOnce = (text) => !ledger.resentTexts.has(text);

	function checkChange(change, result) {
		if (!isDeepStrictEqual(sentChanges.get(change.id) ?? change, change)) {
			violations.push(`Change ${change.id} was modified after it was sent`);
		}
		sentChanges.set(change.id, change);
		// A restore can erase a create with its outcome, and a colleague can then recover the record.
		if (preRestoreChangeIds.has(change.id)) return;
		if (result.error?.code === 'already_exists' && findTexts(change.payload).every(isSentOnce)) {
			violations.push(`The create of ${findTexts(change.payload)} was applied twice`);
		}
	}

	function checkRecords(records) {
		const texts = listFieldTexts(records);
		const hasReturned = (text) => seenTexts.has(text) && !previousTexts.includes(text);
		const storedValues = [...texts, ...records.conflict.map(({ replacedValue }) => replacedValue)];
		const duplicates = storedValues.filter((value, index) => storedValues.indexOf(value) < index);
		for (const text of findTexts([texts.filter(hasReturned), duplicates]).filter(isSentOnce)) {
			violations.push(`The change that writes ${text} was applied twice`);
		}
		for (const text of texts) seenTexts.add(text);
		previousTexts = texts;
	}

	return {
		violations,

		async sendRequest(config) {
			const response = await server.httpAdapter(config);
			if (config.url === '/sync/push') {
				const { results } = JSON.parse(response.data);
				const { changes } = JSON.parse(config.data);
				changes.forEach((change, index) => checkChange(change, results[index]));
				checkRecords(await server.readRecords());
			}
			return response;
		},

		/** A database restore brings older texts back. */
		clearHistory() {
			seenTexts.clear();
			preRestoreChangeIds = new Set(sentChanges.keys());
		},
	};
}

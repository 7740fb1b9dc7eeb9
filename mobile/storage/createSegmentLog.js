import { createNameSequence } from './entryNames.js';

// A UTF-16 code unit takes at most 4 bytes once sealed, so a segment is within MAX_ENTRY_BYTES.
const MAX_SEGMENT_LENGTH = 200_000;
const SMALL_SEGMENT_LENGTH = 50_000;
/** The number of new segments between two compactions. */
const COMPACTION_INTERVAL = 32;

/** Serialises `records` into `{ records, json }` parts of at most MAX_SEGMENT_LENGTH. */
function splitRecords(records) {
	const parts = [];
	let part;
	for (const record of records) {
		const json = JSON.stringify(record);
		if (!part || part.length + json.length > MAX_SEGMENT_LENGTH) {
			part = { records: new Map(), jsonRecords: [], length: 0 };
			parts.push(part);
		}
		part.records.set(record.id, record);
		part.jsonRecords.push(json);
		part.length += json.length + 1;
	}
	return parts.map((part) => ({ records: part.records, json: `[${part.jsonRecords.join(',')}]` }));
}

function needsCompaction({ records, supersededCount, jsonLength }) {
	return jsonLength < SMALL_SEGMENT_LENGTH || supersededCount > records.size / 2;
}

function hasCommonKey(first, second) {
	if (first.size > second.size) return hasCommonKey(second, first);
	return [...first.keys()].some((key) => second.has(key));
}

/**
 * Persists the records of one entity in one space as immutable segments under `directory`.
 * A write appends a segment, and a record's copy in the latest segment is the valid one.
 * `isCurrent(record)` tells whether a stored copy is still the one in use.
 *
 * `appendRecords` and `eraseRecords` only schedule work. `flush` performs it, and can be called
 * again after a failure. No method may be called while a flush is running.
 */
export function createSegmentLog({ storage, directory, names, isCurrent }) {
	const createName = createNameSequence(directory, names);
	const segments = new Set();
	const unwrittenRecords = new Map();
	let obsoleteNames = [];
	let compactedSegmentCount = 0;

	function listCurrentRecords(segment) {
		return [...segment.records.values()].filter(isCurrent);
	}

	function appendRecords(records) {
		for (const record of records) unwrittenRecords.set(record.id, record);
	}

	/** Schedules the matching segments for removal, and their current records for a rewrite. */
	function rewriteSegments(predicate) {
		for (const segment of segments) {
			if (!predicate(segment)) continue;
			appendRecords(listCurrentRecords(segment));
			obsoleteNames.push(segment.name);
			segments.delete(segment);
		}
	}

	/** Counts superseded copies, so that compaction does not have to scan the records. */
	function markSuperseded(record) {
		for (const segment of segments) {
			if (segment.records.get(record.id) === record) segment.supersededCount += 1;
		}
	}

	async function writeSegments() {
		const entries = splitRecords(unwrittenRecords.values()).map((part) => ({
			...part,
			name: createName(),
		}));
		try {
			await storage.writeEntries(entries);
		} catch (error) {
			const failedNames = entries.map(({ name }) => name);
			obsoleteNames.push(...failedNames);
			// A partial write must not keep the last free space from the user's own saves.
			await storage.removeEntries(failedNames);
			throw error;
		}
		unwrittenRecords.clear();
		for (const { name, records, json } of entries) {
			segments.add({ name, records, supersededCount: 0, jsonLength: json.length });
		}
	}

	return {
		appendRecords,
		markSuperseded,

		/** Returns every stored copy, oldest first, and the names of the unreadable segments. */
		async loadRecords() {
			const entries = await storage.readEntries(names);
			const readableEntries = entries.filter(({ isReadable }) => isReadable);
			for (const { name, value, jsonLength } of readableEntries) {
				const records = new Map();
				for (const record of value) records.set(record.id, record);
				segments.add({ name, records, supersededCount: 0, jsonLength });
			}
			return {
				records: readableEntries.flatMap(({ value }) => value),
				unreadableNames: entries.filter(({ isReadable }) => !isReadable).map(({ name }) => name),
			};
		},

		/** Returns every copy that is or will be stored, superseded ones included. */
		listCopies() {
			const storedCopies = [...segments].flatMap(({ records }) => [...records.values()]);
			return [...storedCopies, ...unwrittenRecords.values()];
		},

		/** Schedules the removal of every stored copy of `ids`, none of which is current any more. */
		eraseRecords(ids) {
			for (const id of ids) unwrittenRecords.delete(id);
			const idSet = new Set(ids);
			if (idSet.size > 0) rewriteSegments(({ records }) => hasCommonKey(idSet, records));
		},

		async flush() {
			if (unwrittenRecords.size === 0 && obsoleteNames.length === 0) return;
			if (segments.size >= compactedSegmentCount + COMPACTION_INTERVAL) {
				rewriteSegments(needsCompaction);
				compactedSegmentCount = segments.size;
			}
			// Writing before removing means that an interruption leaves duplicates, never a gap.
			await writeSegments();
			// Oldest first, so that an interruption never leaves an outdated copy as the latest.
			for (const name of obsoleteNames.sort()) await storage.removeEntries([name]);
			obsoleteNames = [];
		},
	};
}

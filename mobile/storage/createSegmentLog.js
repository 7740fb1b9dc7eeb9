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
			part = { records: [], jsonRecords: [], length: 0 };
			parts.push(part);
		}
		part.records.push(record);
		part.jsonRecords.push(json);
		part.length += json.length + 1;
	}
	return parts.map((part) => ({ records: part.records, json: `[${part.jsonRecords.join(',')}]` }));
}

function needsCompaction({ records, supersededIds, jsonLength }) {
	return jsonLength < SMALL_SEGMENT_LENGTH || supersededIds.length > records.length / 2;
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
	/** Record id to the segment of its latest copy. Any other copy is in its segment's `supersededIds`. */
	const latestSegments = new Map();
	const unwrittenRecords = new Map();
	let obsoleteNames = [];
	let compactedSegmentCount = 0;

	function addSegment(name, records, jsonLength) {
		const segment = { name, records, supersededIds: [], jsonLength };
		segments.add(segment);
		for (const { id } of records) {
			latestSegments.get(id)?.supersededIds.push(id);
			latestSegments.set(id, segment);
		}
	}

	function appendRecords(records) {
		for (const record of records) unwrittenRecords.set(record.id, record);
	}

	/** Schedules the matching segments for removal, and their current records for a rewrite. */
	function rewriteSegments(predicate) {
		for (const segment of segments) {
			if (!predicate(segment)) continue;
			appendRecords(segment.records.filter(isCurrent));
			obsoleteNames.push(segment.name);
			segments.delete(segment);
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
		for (const { name, records, json } of entries) addSegment(name, records, json.length);
	}

	return {
		appendRecords,

		/** Returns every stored copy, oldest first, and the names of the unreadable segments. */
		async loadRecords() {
			const entries = await storage.readEntries(names);
			const readableEntries = entries.filter(({ isReadable }) => isReadable);
			for (const { name, value, jsonLength } of readableEntries)
				addSegment(name, value, jsonLength);
			return {
				records: readableEntries.flatMap(({ value }) => value),
				unreadableNames: entries.filter(({ isReadable }) => !isReadable).map(({ name }) => name),
			};
		},

		/** Returns every copy that is or will be stored, superseded ones included. */
		listCopies() {
			const storedCopies = [...segments].flatMap(({ records }) => records);
			return [...storedCopies, ...unwrittenRecords.values()];
		},

		/** Schedules the removal of every stored copy of `ids`, none of which is current any more. */
		eraseRecords(ids) {
			if (ids.length === 0) return;
			const idSet = new Set(ids);
			const affectedSegments = new Set(ids.map((id) => latestSegments.get(id)));
			for (const id of ids) {
				unwrittenRecords.delete(id);
				latestSegments.delete(id);
			}
			rewriteSegments(
				(segment) =>
					affectedSegments.has(segment) || segment.supersededIds.some((id) => idSet.has(id)),
			);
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

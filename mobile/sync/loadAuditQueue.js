import { isNewOpening } from '@curvalis/domain/audit/eventTimes';
import { MAX_DEVICE_EVENTS_PER_REQUEST } from '@curvalis/domain/schemas/audit';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { createStore } from 'zustand/vanilla';

import { postAuditEvents } from '../api/auditApi.js';
import { createMutex } from '../storage/createMutex.js';
import { loadStoredList } from '../storage/loadStoredList.js';
import { isConnected } from './attachments/connection.js';

function splitIntoBatches(events) {
	const eventsBySpace = Object.values(groupBy(events, 'spaceId'));
	return eventsBySpace.flatMap((spaceEvents) => chunk(spaceEvents, MAX_DEVICE_EVENTS_PER_REQUEST));
}

/**
 * Loads the audit events that the server has not confirmed yet. Once started, it sends each new
 * one at once, and tries the rest again after every pull.
 */
export async function loadAuditQueue({ services, storage, allNames, api, syncStore }) {
	const store = createStore(() => ({ items: [] }));
	const storedEvents = await loadStoredList({ storage, allNames, directory: 'audit', store });
	// Unlike `storedEvents`, it also has the events that full storage refused.
	const unsentEvents = new Set(storedEvents.listItems());
	const openingTimes = new Map();
	const runExclusive = createMutex();
	let unsubscribe = null;
	let isClosed = false;

	async function sendBatch(events) {
		try {
			await postAuditEvents(api, { spaceId: events[0].spaceId, events });
		} catch (error) {
			// The space was deleted, so no later attempt would succeed.
			if (error.code !== 'forbidden') throw error;
		}
		for (const event of events) unsentEvents.delete(event);
		if (!isClosed) await storedEvents.removeItems(events.map(({ id }) => id));
	}

	/** Never rejects: a failed batch stays queued, and does not hold back those of other spaces. */
	function sendEvents() {
		return runExclusive(() =>
			Promise.allSettled(splitIntoBatches([...unsentEvents]).map(sendBatch)),
		);
	}

	function requestSend() {
		if (unsubscribe && isConnected(syncStore.getState())) sendEvents();
	}

	/** Never rejects: full storage must not stop a clinician from reading a record. */
	async function recordEvent(fields) {
		const occurredAt = services.clock.now().toISOString();
		const event = { ...fields, id: services.createId(), occurredAt };
		await Promise.allSettled([storedEvents.putItems([event])]);
		unsentEvents.add(event);
		requestSend();
	}

	return {
		sendEvents,

		async recordOpening({ spaceId, patientId }) {
			const key = `${spaceId}/${patientId}`;
			const now = services.clock.now();
			if (!isNewOpening(openingTimes.get(key), now)) return;
			openingTimes.set(key, now);
			await recordEvent({ action: 'patient_opened', spaceId, patientId });
		},

		recordShare({ id: attachmentId, spaceId, patientId, kind }) {
			const action = kind === 'report' ? 'report_shared' : 'attachment_shared';
			return recordEvent({ action, spaceId, patientId, attachmentId });
		},

		start() {
			unsubscribe = syncStore.subscribe(({ lastSyncedAt, isOnline }, previous) => {
				if (lastSyncedAt !== previous.lastSyncedAt || isOnline !== previous.isOnline) requestSend();
			});
			requestSend();
		},

		/** Afterwards `sendEvents` still sends, but writes nothing to storage. */
		close() {
			unsubscribe?.();
			unsubscribe = null;
			isClosed = true;
			return storedEvents.waitForWrites();
		},
	};
}

import { ENTITY_NAMES } from '@curvalis/domain/entities';

import { fetchPage } from '../api/syncApi.js';
import { applySubscription } from '../billing/applySubscription.js';
import { yieldToEventLoop } from '../lib/runInSlices.js';
import { purgeRecords, purgeUnsentWork } from './purge.js';
import { receiveRecords } from './receiveRecords.js';

/** Returns `pullPage` and `pullPages`. Both resolve the last page's `{ hasMore, recordCount }`. */
export function createPuller(context) {
	const { services, api, stores, cache, checkpoint, queue, restoreDetector, attachments } = context;
	/**
	 * Set while a space is being verified. That state is not stored, so neither is the cursor:
	 * after a restart the space is sent again from zero.
	 */
	let unsavedCursor = null;

	function applySpaces(spaces) {
		const isChanged = JSON.stringify(spaces) !== JSON.stringify(stores.sync.getState().spaces);
		if (isChanged) {
			const isListed = (spaceId) => spaces.some(({ id }) => id === spaceId);
			stores.sync.setState((state) => ({
				spaces,
				pulledSpaceIds: state.pulledSpaceIds.filter(isListed),
			}));
		}
		purgeRecords(context, spaces);
		stores.records.getState().publishChanges();
		restoreDetector.observeEpochs(spaces);
	}

	async function saveProgress({ spaces, subscription, cursor, hasMore }) {
		if (!hasMore) {
			stores.sync.setState({
				pulledSpaceIds: spaces.map(({ id }) => id),
				lastSyncedAt: services.clock.now().toISOString(),
			});
		}
		const { pulledSpaceIds, lastSyncedAt } = stores.sync.getState();
		const isVerifying = restoreDetector.isVerifying();
		const position = isVerifying ? {} : { cursor, epochs: restoreDetector.getEpochs() };
		await checkpoint.saveFields({
			spaces,
			subscription,
			pulledSpaceIds,
			lastSyncedAt,
			...position,
		});
		unsavedCursor = isVerifying ? cursor : null;
	}

	async function requestPage(options) {
		const reconcileAttachments = attachments.observePull();
		const cursor = unsavedCursor ?? checkpoint.getValue().cursor;
		return { page: await fetchPage(api, { cursor, ...options }), reconcileAttachments };
	}

	async function storePage({ page, reconcileAttachments }) {
		const entityRecords = ENTITY_NAMES.flatMap((entity) =>
			(page.records[entity] ?? []).map((record) => [entity, record]),
		);

		applySpaces(page.spaces);
		applySubscription(stores, page.subscription);
		await receiveRecords(context, entityRecords, page.lostVersions);
		// Only an empty page proves that a missing record was not written during the paging.
		if (!page.hasMore && entityRecords.length === 0) await restoreDetector.finishVerification();
		await cache.flush();
		await purgeUnsentWork(context, page.spaces);
		await reconcileAttachments(page);
		await saveProgress(page);

		return {
			hasMore: page.hasMore || restoreDetector.isVerifying(),
			recordCount: entityRecords.length,
		};
	}

	/** Stores the page of `response` while the next one downloads, and returns that one. */
	async function storePageAndRequestNext(response) {
		const nextResponse = requestPage({ cursor: response.page.cursor });
		const requestEnd = Promise.allSettled([nextResponse]);
		try {
			// Storing blocks the thread, so the request and any pending touches go first.
			await Promise.race([yieldToEventLoop(), requestEnd]);
			await storePage(response);
		} finally {
			await requestEnd;
		}
		return nextResponse;
	}

	return {
		pullPage: async (options) => storePage(await requestPage(options)),

		/**
		 * Stops early once a change is queued, so that a long pull does not hold back a save. Each
		 * page that it requested is stored by then: after a push, that page would be outdated.
		 */
		async pullPages() {
			let response = await requestPage();
			while (response.page.hasMore && queue.listItems().length === 0) {
				response = await storePageAndRequestNext(response);
			}
			return storePage(response);
		},
	};
}

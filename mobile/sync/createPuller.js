import { ENTITY_NAMES } from '@curvalis/domain/entities';

import { fetchPage } from '../api/syncApi.js';
import { applySubscription } from '../billing/applySubscription.js';
import { purgeRecords, purgeUnsentWork } from './purge.js';
import { receiveRecords } from './receiveRecords.js';

/** Returns `pullPage({ timeoutSeconds, signal })`, which resolves `{ hasMore, recordCount }`. */
export function createPuller(context) {
	const { services, api, stores, cache, checkpoint, restoreDetector, attachments } = context;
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

	return async function pullPage({ timeoutSeconds, signal } = {}) {
		const cursor = unsavedCursor ?? checkpoint.getValue().cursor;
		const reconcileAttachments = attachments.observePull();
		const page = await fetchPage(api, { cursor, timeoutSeconds, signal });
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
	};
}

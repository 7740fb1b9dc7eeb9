import { createHash } from 'node:crypto';
import { ENTITY_NAMES } from '@curvalis/domain/entities';
import { canViewEntity, filterRecord } from '@curvalis/domain/permissions/filterRecord';
import { withSnapshot } from '../database/withSnapshot.js';
import { listSpaces } from '../spaces/spaceQueries.js';
import { findSubscription } from '../subscriptions/subscriptionQueries.js';
import {
	getSyncStates,
	listChangedEntities,
	listRecordsInRange,
	measureRange,
} from './pullQueries.js';

const MAX_PAGE_RECORD_COUNT = 5000;
export const MAX_PAGE_JSON_LENGTH = 3_000_000;

function isPageFull({ budget }) {
	return budget.recordCount <= 0 || budget.jsonLength <= 0;
}

/** Adds as much of `range` as fits to `page`, and returns the last version read. */
async function appendRange(client, page, { space, entity, range }) {
	const size = await measureRange(client, entity, range, page.budget);
	page.budget.recordCount -= size.recordCount;
	page.budget.jsonLength -= size.jsonLength;

	const records = await listRecordsInRange(client, entity, {
		...range,
		toVersion: size.lastVersion,
	});
	for (const record of records) {
		const visibleRecord = filterRecord(space, entity, record);
		if (visibleRecord) (page.records[entity] ??= []).push(visibleRecord);
	}
	return size.lastVersion;
}

/**
 * Adds the space's records after `position` to `page`, entity by entity so that patients arrive
 * first, and returns the new position. A record that changes between two pages gets a version above
 * the scan's `toVersion`, so the next scan sends it.
 */
async function appendSpace(client, page, { space, counter, position }) {
	const { epoch, version, scan } = position;
	const toVersion = scan?.toVersion ?? counter;
	const range = { spaceId: space.id, afterVersion: version, toVersion };
	const changedEntities = await listChangedEntities(client, range);

	for (const entity of ENTITY_NAMES.slice(scan ? ENTITY_NAMES.indexOf(scan.entity) : 0)) {
		if (!changedEntities.includes(entity) || !canViewEntity(space, entity)) continue;
		const entityRange =
			entity === scan?.entity ? { ...range, afterVersion: scan.afterVersion } : range;
		const afterVersion = await appendRange(client, page, { space, entity, range: entityRange });
		if (isPageFull(page)) return { epoch, version, scan: { toVersion, entity, afterVersion } };
	}
	return { epoch, version: toVersion };
}

/** Reads `{ spaces, subscription, records, cursor, hasMore }` after `cursor`, from one snapshot. */
export function readPage(pool, userId, cursor) {
	return withSnapshot(pool, async (client) => {
		const syncStates = await getSyncStates(client, userId);
		const spaces = (await listSpaces(client, userId)).map((space) => ({
			...space,
			syncEpoch: syncStates.get(space.id).epoch,
		}));
		const page = {
			records: {},
			budget: { recordCount: MAX_PAGE_RECORD_COUNT, jsonLength: MAX_PAGE_JSON_LENGTH },
		};
		const positions = {};
		let hasMore = false;

		for (const space of spaces) {
			const { epoch, counter } = syncStates.get(space.id);
			const lastPosition = cursor.positions[space.id];
			let position = lastPosition?.epoch === epoch ? lastPosition : { epoch, version: 0 };
			if (position.version < counter && !isPageFull(page)) {
				position = await appendSpace(client, page, { space, counter, position });
			}
			positions[space.id] = position;
			hasMore ||= position.version < counter;
		}

		const subscription = await findSubscription(client, userId);
		// It covers the subscription too, so that a change to either one ends a waiting pull.
		const spacesHash = createHash('sha256')
			.update(JSON.stringify([spaces, subscription]))
			.digest('base64url');
		return {
			spaces,
			subscription,
			records: page.records,
			cursor: { spacesHash, positions },
			hasMore,
		};
	});
}

import { ENTITIES } from '@curvalis/domain/entities';
import { filterRecord } from '@curvalis/domain/permissions/filterRecord';
import { canView } from '@curvalis/domain/permissions/permissions';
import difference from 'lodash/difference.js';
import mapValues from 'lodash/mapValues.js';

import { buildRejectedChange, buildRejectedDraft } from './rejectedItems.js';

const getId = ({ id }) => id;
const findSpace = (spaces, spaceId) => spaces?.find(({ id }) => id === spaceId);

/** The epoch reveals a grant that was cached and then withdrawn, with no checkpoint in between. */
const serializeAccess = (space) =>
	JSON.stringify([space?.role, space?.permissions, space?.syncEpoch]);

function purgeCollection(collection, space) {
	const getVisibleCopy = (record) =>
		space ? filterRecord(space, collection.entity, record) : null;
	const hiddenCopies = collection
		.listStoredCopies()
		.filter((copy) => getVisibleCopy(copy) !== copy);
	const ids = [...new Set(hiddenCopies.map(getId))];
	const visibleCopies = ids
		.map((id) => getVisibleCopy(collection.getRecord(id)))
		.filter((copy) => copy && !copy.deletedAt);

	collection.removeRecords(ids);
	collection.putRecords(visibleCopies);
}

/** Removes from the cache what the user may not view in `spaces`. The caller flushes it. */
export function purgeRecords({ cache, checkpoint }, spaces) {
	for (const spaceId of cache.listSpaceIds()) {
		const space = findSpace(spaces, spaceId);
		const previousSpace = findSpace(checkpoint.getValue().spaces, spaceId);
		if (space && serializeAccess(space) === serializeAccess(previousSpace)) continue;
		for (const collection of cache.listCollections(spaceId)) purgeCollection(collection, space);
	}
}

/** Base values are other members' content, and so are the elements that a set already had. */
function omitBaseValues(item) {
	const { entity, baseValues } = item.change;
	const payload = mapValues(item.change.payload, (value, field) =>
		ENTITIES[entity].setFields.includes(field) ? difference(value, baseValues?.[field]) : value,
	);
	return { ...item, change: { ...item.change, payload, baseValues: undefined } };
}

/** Moves the pending changes and drafts of sections hidden in `spaces` to the rejected list. */
export async function purgeUnsentWork({ services, cache, queue, drafts, rejected }, spaces) {
	const rejection = { reason: 'forbidden', rejectedAt: services.clock.now().toISOString() };

	function isHidden({ spaceId, entity }) {
		const space = findSpace(spaces, spaceId);
		const section = ENTITIES[entity]?.section;
		return !space || (Boolean(section) && !canView(space, section));
	}

	/** A report can be hidden while its own section is not. It has then left the cache. */
	function isTargetHidden({ reason, spaceId, entity, change }) {
		return (
			reason === 'forbidden' && !cache.getCollection(spaceId, entity).getRecord(change.entityId)
		);
	}

	const queueItems = queue.listItems().filter(({ change }) => isHidden(change));
	const draftItems = drafts.listItems().filter(isHidden);
	const rejectedItems = rejected
		.listItems()
		.filter((item) => item.change?.baseValues && (isHidden(item) || isTargetHidden(item)));

	await rejected.putItems([
		...rejectedItems.map(omitBaseValues),
		...queueItems.map((item) => buildRejectedChange(omitBaseValues(item), rejection)),
		...draftItems.map((item) =>
			buildRejectedDraft(item, { ...rejection, id: services.createId() }),
		),
	]);
	await queue.removeItems(queueItems.map(getId));
	// A draft that was edited in the meantime stays until the next pull.
	await drafts.waitForWrites();
	await drafts.removeItems(
		draftItems.filter((item) => drafts.getItem(item.id) === item).map(getId),
	);
}

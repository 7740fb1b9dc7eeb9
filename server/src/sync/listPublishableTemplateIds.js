import { findSubscription, hasPremium } from '../subscriptions/subscriptionQueries.js';

/**
 * Returns the ids of the templates that `changes` create and that the user may publish. A
 * subscription can expire while a device is offline, so a former subscriber's template is accepted
 * if it dates from before the expiry, or comes with an evaluation that uses it: refusing it would
 * refuse a clinical record over billing.
 */
export async function listPublishableTemplateIds(database, userId, changes) {
	const listCreates = (entity) =>
		changes.filter((change) => change.entity === entity && change.op === 'create');
	const templateIds = listCreates('template').map(({ entityId }) => entityId);
	if (templateIds.length === 0 || (await hasPremium(database, userId))) return templateIds;
	const subscription = await findSubscription(database, userId);
	if (!subscription) return [];

	const usedIds = new Set(listCreates('evaluation').map(({ payload }) => payload.templateId));
	const predatesExpiry = ({ createdAt }) => new Date(createdAt) < new Date(subscription.expiresAt);
	return listCreates('template')
		.filter((change) => predatesExpiry(change) || usedIds.has(change.entityId))
		.map(({ entityId }) => entityId);
}

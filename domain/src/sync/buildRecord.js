import { deriveFields } from './deriveFields.js';

/**
 * Returns `previous` (undefined for a create) with `values` written by `change`, and with its
 * authorship and derived fields updated. `context` is `{ userId, getTemplate }`.
 */
export function buildRecord(previous, change, values, context) {
	const base = previous ?? {
		id: change.entityId,
		spaceId: change.spaceId,
		version: 0,
		deletedAt: null,
		createdAt: change.createdAt,
		authorId: context.userId,
		fieldWrites: null,
	};
	const record = { ...base, ...values, updatedAt: change.createdAt, updatedBy: context.userId };
	return Object.assign(record, deriveFields(change.entity, record, previous, context));
}

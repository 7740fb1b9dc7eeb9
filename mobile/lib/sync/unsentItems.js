import { ENTITIES } from '@curvalis/domain/entities';
import { getSourceSections } from '@curvalis/domain/permissions/filterRecord';
import { canView } from '@curvalis/domain/permissions/permissions';
import { isPatientRestore } from '@curvalis/domain/sync/patientRestore';
import { getUnsentAttachment } from '@/storage/attachmentFileNames';
import { canRetryItem } from '@/sync/createRejectedActions';

// Pending changes, rejected items and drafts are shown in one shape, an unsent item:
// `{ id, status, action, spaceId, entity, entityId, patientId, values, time, reason, canRetry }`.
// `action` names its label under `sync.actions`, and `values` is what the user entered.
// An item that has a file also has its `attachment`, and a draft has its stored item as `draft`.

function readChange(change) {
	const { spaceId, entity, entityId, op, payload, createdAt } = change;
	const action = isPatientRestore(change) ? 'restore' : op;
	return { action, spaceId, entity, entityId, values: payload, time: createdAt };
}

function readRejectedContent({ kind, change, record, draft, rejectedAt }) {
	switch (kind) {
		case 'change':
			return readChange(change);
		case 'record':
			return { action: 'recover', entityId: record.id, values: record, time: record.updatedAt };
		case 'draft':
			return { action: 'draft', values: draft, time: rejectedAt };
		default:
			return { action: 'unreadable', time: rejectedAt };
	}
}

/** A retry sends the same base values again, and only a patient can be restored. */
function isRejectionFinal({ reason, entity }) {
	if (reason === 'record_deleted') return entity !== 'patient';
	return reason === 'record_changed' || reason === 'restore_expired';
}

/** Returns the sections from which a rejected item holds content that `userId` did not write. */
function listCopiedSections({ reason, entity, change, record }, userId) {
	const reportSections = getSourceSections(entity, record ?? change?.payload);
	const isOwnRecord = record?.authorId === userId && record.updatedBy === userId;
	const isColleagueRecord = reason === 'server_restored' && !isOwnRecord;
	return isColleagueRecord ? [ENTITIES[entity].section, ...reportSections] : reportSections;
}

export function readPendingItem({ id, patientId, change }) {
	return { id, status: 'pending', patientId, ...readChange(change) };
}

export function readUploadItem(item) {
	const attachment = getUnsentAttachment({ ...item, entity: 'attachment' });
	return { ...readPendingItem(item), attachment };
}

/** Hidden content is not shown. It stays in storage, because it may be the only copy. */
export function readRejectedItem(item, { userId, spaces }) {
	const { id, spaceId, entity, patientId, reason } = item;
	const canRetry = canRetryItem(item) && !isRejectionFinal(item);
	const content = { ...readRejectedContent(item), attachment: getUnsentAttachment(item) };
	const unsentItem = { id, status: 'rejected', spaceId, entity, patientId, ...content };
	const space = spaces?.find((candidate) => candidate.id === spaceId);
	const isVisible = (section) => space && canView(space, section);
	return listCopiedSections(item, userId).every(isVisible)
		? { ...unsentItem, reason, canRetry }
		: { ...unsentItem, reason: 'hidden', canRetry: false, values: {}, attachment: null };
}

export function readDraftItem(draft) {
	const { id, spaceId, entity, patientId, value, openedRecord, savedAt } = draft;
	const content = { action: 'draft', entityId: openedRecord?.id, values: value, time: savedAt };
	return { id, status: 'draft', spaceId, entity, patientId, draft, ...content };
}

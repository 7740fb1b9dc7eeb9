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

export function readPendingItem({ id, patientId, change }) {
	return { id, status: 'pending', patientId, ...readChange(change) };
}

export function readUploadItem(item) {
	const attachment = getUnsentAttachment({ ...item, entity: 'attachment' });
	return { ...readPendingItem(item), attachment };
}

export function readRejectedItem(item) {
	const { id, spaceId, entity, patientId, reason } = item;
	const canRetry = canRetryItem(item) && !isRejectionFinal(item);
	const content = { ...readRejectedContent(item), attachment: getUnsentAttachment(item) };
	return { id, status: 'rejected', spaceId, entity, patientId, reason, canRetry, ...content };
}

export function readDraftItem(draft) {
	const { id, spaceId, entity, patientId, value, openedRecord, savedAt } = draft;
	const content = { action: 'draft', entityId: openedRecord?.id, values: value, time: savedAt };
	return { id, status: 'draft', spaceId, entity, patientId, draft, ...content };
}

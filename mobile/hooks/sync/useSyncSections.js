import { RetryUploadsButton } from '@/components/documents/RetryUploadsButton';
import { UploadRow } from '@/components/documents/UploadRow';
import { ConflictRow } from '@/components/sync/ConflictRow';
import { RetryAllButton } from '@/components/sync/RetryAllButton';
import { UnsentItemRow } from '@/components/sync/UnsentItemRow';
import { useOpenConflicts } from '@/hooks/sync/useOpenConflicts';
import { useUnsentItems } from '@/hooks/sync/useUnsentItems';
import { useUnsentUploads } from '@/hooks/sync/useUnsentUploads';

/**
 * Returns the sections of the Sync screen, in order. `key` names the heading under `sync.sections`.
 * Each of `items` has an `id` and a `spaceId`, and is passed to `Row` as `item`. The optional
 * `Action` is shown beside the heading and receives `items`.
 */
export function useSyncSections() {
	const conflicts = useOpenConflicts();
	const { pendingItems, rejectedItems, draftItems } = useUnsentItems();
	const uploads = useUnsentUploads();
	return [
		{ key: 'conflicts', items: conflicts, Row: ConflictRow },
		{ key: 'rejected', items: rejectedItems, Row: UnsentItemRow, Action: RetryAllButton },
		{ key: 'pending', items: pendingItems, Row: UnsentItemRow },
		{ key: 'uploads', items: uploads, Row: UploadRow, Action: RetryUploadsButton },
		{ key: 'drafts', items: draftItems, Row: UnsentItemRow },
	];
}

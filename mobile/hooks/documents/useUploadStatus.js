import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { hasFailed, isUnsent } from '@/sync/attachments/uploadItems';

function selectUpload({ items, activeId, progress }, attachmentId) {
	const item = items.find(({ id }) => id === attachmentId);
	if (!item || !isUnsent(item)) return { state: 'stored' };
	if (hasFailed(item)) return { state: 'failed' };
	if (activeId !== attachmentId) return { state: 'local' };
	return { state: 'uploading', percent: Math.round(progress * 100) };
}

/** Returns `{ state, percent, label }`. `state` is `local`, `uploading`, `stored` or `failed`. */
export function useUploadStatus(attachmentId) {
	const { t } = useTranslation();
	const { state, percent } = useAccountStore(
		'uploads',
		useShallow((uploads) => selectUpload(uploads, attachmentId)),
	);
	const label = state === 'stored' ? '' : t(`documents.upload.${state}`, { percent });
	return { state, percent, label };
}

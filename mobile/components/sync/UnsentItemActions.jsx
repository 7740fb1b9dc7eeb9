import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContinueDraftButton } from '@/components/sync/ContinueDraftButton';
import { Button } from '@/components/ui/Button';
import { CopyButton } from '@/components/ui/CopyButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useRejectedActions } from '@/hooks/sync/useRejectedActions';
import { useSessionState } from '@/hooks/account/useSessionState';
import { navigateBack } from '@/lib/navigateBack';

/** Returns whether `item` edits a deleted note, whose text the user may add to the record again. */
function useCanSaveAsNote({ entity, entityId, patientId, values, status, canRetry }) {
	const { canEdit } = usePermissions();
	const patient = useRecord('patient', patientId);
	const record = useRecord(entity, entityId);
	if (entity !== 'note' || status === 'pending' || canRetry) return false;
	return Boolean(entityId && !record && values.text && patient && canEdit('notes'));
}

export function UnsentItemActions({ item, contentText }) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { createRecord } = useRecordActions();
	const { retryItem, discardItem } = useRejectedActions();
	const drafts = useSessionState(({ account }) => account?.drafts);
	const canSaveAsNote = useCanSaveAsNote(item);
	const { run: runAndClose, error } = useAsyncAction(async (action) => {
		await action();
		navigateBack();
	});

	function removeItem() {
		return item.status === 'draft' ? drafts.removeItems([item.id]) : discardItem(item.id);
	}

	async function saveAsNote() {
		await createRecord('note', { patientId: item.patientId, text: item.values.text });
		await removeItem();
	}

	async function confirmDiscard() {
		const isConfirmed = await confirm({
			title: t('sync.discard.title'),
			message: t('sync.discard.message'),
			confirmLabel: t('sync.discard.confirm'),
			isDestructive: true,
		});
		if (isConfirmed) await runAndClose(removeItem);
	}

	return (
		<View className="mt-1.5 gap-2.5">
			<ErrorNotice error={error} />
			{item.draft ? <ContinueDraftButton draft={item.draft} /> : null}
			{item.canRetry ? (
				<Button label={t('common.retry')} onPress={() => runAndClose(() => retryItem(item.id))} />
			) : null}
			{canSaveAsNote ? (
				<Button label={t('sync.item.saveAsNote')} onPress={() => runAndClose(saveAsNote)} />
			) : null}
			{contentText ? <CopyButton text={contentText} /> : null}
			{item.status === 'pending' ? null : (
				<Button
					variant="destructive"
					icon="trash-outline"
					label={t('sync.discard.action')}
					onPress={confirmDiscard}
				/>
			)}
		</View>
	);
}

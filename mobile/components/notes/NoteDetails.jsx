import { useTranslation } from 'react-i18next';
import { ConflictNotice } from '@/components/conflicts/ConflictMarks';
import { HistoryRow } from '@/components/history/HistoryRow';
import { AuthoredCard } from '@/components/records/AuthoredCard';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirmDeletion } from '@/hooks/records/useConfirmDeletion';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useSyncMarks } from '@/hooks/sync/useSyncMarks';
import { navigateBack } from '@/lib/navigateBack';

function DeleteNoteRow({ note, hasConflict }) {
	const { t } = useTranslation();
	const confirmDeletion = useConfirmDeletion('note', navigateBack);

	const deletion = useAsyncAction(async () => {
		await confirmDeletion(note, {
			title: t('notes.delete.title'),
			message: t(hasConflict ? 'notes.delete.conflictMessage' : 'notes.delete.message'),
			doneMessage: t('notes.delete.done'),
		});
	});

	return (
		<>
			<ErrorNotice error={deletion.error} />
			<GroupedCard>
				<ListRow
					tone="destructive"
					icon="trash-outline"
					title={t('notes.delete.action')}
					onPress={() => deletion.run()}
				/>
			</GroupedCard>
		</>
	);
}

export function NoteDetails({ note }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const getSyncMarks = useSyncMarks(note.patientId);
	const { conflict } = getSyncMarks(note.id);

	return (
		<>
			{conflict ? <ConflictNotice conflict={conflict} /> : null}
			<AuthoredCard
				record={note}
				date={note.createdAt}
				footer={<HistoryRow entity="note" record={note} />}
			>
				<Text selectable className="text-lg leading-6">
					{note.text}
				</Text>
			</AuthoredCard>
			{canEdit('notes') ? (
				<DeleteNoteRow note={note} hasConflict={Boolean(conflict)} />
			) : (
				<Notice tone="neutral" icon="lock-closed-outline" title={t('notes.readOnly')} />
			)}
		</>
	);
}

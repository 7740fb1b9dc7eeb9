import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConflictNotice } from '@/components/conflicts/ConflictMarks';
import { HistoryRow } from '@/components/history/HistoryRow';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { Avatar } from '@/components/ui/Avatar';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmDeletion } from '@/hooks/useConfirmDeletion';
import { useMemberName } from '@/hooks/useMemberName';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import { useSyncMarks } from '@/hooks/useSyncMarks';
import { formatDateTime } from '@/lib/formatDate';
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
	const now = useServices().clock.now();
	const { canEdit } = usePermissions();
	const getMemberName = useMemberName();
	const getSyncMarks = useSyncMarks(note.patientId);
	const { isPending, conflict } = getSyncMarks(note.id);
	const authorName = getMemberName(note.authorId);

	return (
		<>
			{conflict ? <ConflictNotice conflict={conflict} /> : null}
			<GroupedCard>
				<ListRow
					leading={<Avatar name={authorName} />}
					title={authorName}
					subtitle={formatDateTime(note.createdAt, now)}
					trailing={isPending ? <PendingBadge /> : null}
				/>
				<View className="gap-3 p-3.5">
					<Text selectable className="text-lg leading-6">
						{note.text}
					</Text>
					{note.updatedAt === note.createdAt ? null : (
						<Text variant="secondary">
							{t('notes.edited', {
								name: getMemberName(note.updatedBy),
								time: formatDateTime(note.updatedAt, now),
							})}
						</Text>
					)}
				</View>
				<HistoryRow entity="note" record={note} />
			</GroupedCard>
			{canEdit('notes') ? (
				<DeleteNoteRow note={note} hasConflict={Boolean(conflict)} />
			) : (
				<Notice tone="neutral" icon="lock-closed-outline" title={t('notes.readOnly')} />
			)}
		</>
	);
}

import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DiffText } from '@/components/ui/DiffText';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useMemberName } from '@/hooks/spaces/useMemberName';

/** Says that `openedNote` was changed or deleted elsewhere. `note` is its current copy. */
export function NoteChangeNotice({ openedNote, note }) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	if (note?.text === openedNote?.text) return null;

	if (!note) {
		return (
			<Notice
				role="alert"
				tone="warning"
				title={t('notes.deletedElsewhere.title')}
				message={t('notes.deletedElsewhere.message')}
			/>
		);
	}
	return (
		<Notice
			role="alert"
			tone="warning"
			icon="git-merge-outline"
			title={t('notes.changedElsewhere.title', { name: getMemberName(note.updatedBy) })}
			message={t('notes.changedElsewhere.message')}
		/>
	);
}

/**
 * The text that replaced that of `openedNote`. It goes below the field, which it must not displace.
 */
export function ChangedNoteText({ openedNote, note }) {
	const { t } = useTranslation();
	if (!note || note.text === openedNote.text) return null;
	return (
		<Section title={t('conflicts.choice.current')}>
			<Card className="px-3.5 py-3">
				<DiffText text={note.text} comparedText={openedNote.text} />
			</Card>
		</Section>
	);
}

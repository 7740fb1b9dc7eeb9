import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { NoteReader } from '@/components/notes/NoteReader';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonBody } from '@/components/ui/SkeletonList';
import { useDraft } from '@/hooks/records/useDraft';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';

/** Adds a note, or shows the note `noteId`. An edit that has a draft resumes at once. */
export function NoteSheet({ patientId, noteId }) {
	const { t } = useTranslation();
	const patientLabel = usePatientLabel(patientId);
	const isPatientKnown = useIsLoaded('patient') || patientLabel !== '';
	const isNoteKnown = useIsLoaded('note') || !noteId;
	const { draft } = useDraft({ entity: 'note', patientId, key: noteId });
	const [isEditing, setIsEditing] = useState(!noteId || draft !== null);

	if (!isPatientKnown || !isNoteKnown) {
		return (
			<Sheet title={t('fields.entities.note')} subtitle={patientLabel}>
				<SkeletonBody rowCount={2} />
			</Sheet>
		);
	}
	if (isEditing) return <NoteEditor patientId={patientId} noteId={noteId} />;
	return <NoteReader patientId={patientId} noteId={noteId} onEdit={() => setIsEditing(true)} />;
}

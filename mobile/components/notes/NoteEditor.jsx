import { noteSchema } from '@curvalis/domain/schemas/note';
import { useTranslation } from 'react-i18next';
import { ChangedNoteText, NoteChangeNotice } from '@/components/notes/NoteChangeNotice';
import { NoteReader } from '@/components/notes/NoteReader';
import { DraftNotice } from '@/components/sync/DraftNotice';
import { CopyButton } from '@/components/ui/CopyButton';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useDraftForm } from '@/hooks/records/useDraftForm';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useServices } from '@/hooks/useServices';
import { showSuccessToast } from '@/lib/toast';

const noteFormSchema = noteSchema.pick({ text: true });

/** Returns why no note can be saved for the patient, as a key of `notes.blocked`, or null. */
function useBlockReason(patientId) {
	const patient = useRecord('patient', patientId);
	const { canEdit } = usePermissions();
	if (!patient) return 'patientDeleted';
	return canEdit('notes') ? null : 'forbidden';
}

/** Edits the note `noteId`, or adds one. Typed text stays on screen whatever a sync removes. */
export function NoteEditor({ patientId, noteId }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const { createRecord, updateRecord } = useRecordActions();
	const patientLabel = usePatientLabel(patientId);
	const note = useRecord('note', noteId);
	const blockReason = useBlockReason(patientId);

	const draftForm = useDraftForm({
		entity: 'note',
		patientId,
		recordId: noteId,
		schema: noteFormSchema,
		getFormValues: (openedNote) => ({ text: openedNote?.text ?? '' }),
		onSubmit: ({ text }, openedNote) =>
			note ? updateRecord('note', openedNote, { text }) : createRecord('note', { patientId, text }),
		onSaved() {
			draftForm.leaveForm();
			haptics.notifySuccess();
			showSuccessToast(t('notes.saved'));
		},
	});

	const isNoteDeleted = Boolean(noteId) && !note;
	if (!draftForm.isDirty && (blockReason || isNoteDeleted)) {
		return <NoteReader patientId={patientId} noteId={noteId} />;
	}

	return (
		<Sheet
			title={t(note ? 'notes.editTitle' : 'notes.createTitle')}
			subtitle={patientLabel}
			onSave={blockReason ? undefined : draftForm.submit}
			isSaving={draftForm.isSubmitting}
			error={draftForm.submitError}
		>
			<ScrollBody className="pt-1">
				{blockReason ? (
					<Notice
						role="alert"
						tone="warning"
						title={t(`notes.blocked.${blockReason}`)}
						message={t('notes.blocked.message')}
					/>
				) : (
					<NoteChangeNotice openedNote={draftForm.openedRecord} note={note} />
				)}
				<DraftNotice draftForm={draftForm} />
				<FormField
					control={draftForm.control}
					name="text"
					aria-label={t('fields.entities.note')}
					placeholder={t('notes.placeholder')}
					multiline
					scrollEnabled={false}
					autoFocus={!blockReason}
					readOnly={Boolean(blockReason)}
					inputClassName="min-h-64"
				/>
				{blockReason ? <CopyButton text={draftForm.form.getValues('text')} /> : null}
				<ChangedNoteText openedNote={draftForm.openedRecord} note={note} />
			</ScrollBody>
		</Sheet>
	);
}

import { useTranslation } from 'react-i18next';
import { NoteDetails } from '@/components/notes/NoteDetails';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { MissingRecord } from '@/components/records/MissingRecord';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { usePermissions } from '@/hooks/spaces/usePermissions';

function MissingNote({ noteId }) {
	const { t } = useTranslation();
	const textKey = noteId ? 'notFound' : 'cannotAdd';

	return (
		<MissingRecord
			entity="note"
			icon={noteId ? 'reader-outline' : 'lock-closed-outline'}
			title={t(`notes.${textKey}.title`)}
			message={t(`notes.${textKey}.message`)}
		/>
	);
}

/** Shows the note `noteId` of the patient, or why there is none to show. */
export function NoteReader({ patientId, noteId, onEdit }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const patientLabel = usePatientLabel(patientId);
	const note = usePatientRecords('note', patientId).find(({ id }) => id === noteId);

	function renderBody() {
		if (!patientLabel) return <MissingPatient />;
		if (!note) return <MissingNote noteId={noteId} />;
		return (
			<ScrollBody className="pt-1">
				<NoteDetails note={note} />
			</ScrollBody>
		);
	}

	return (
		<Sheet
			title={t('fields.entities.note')}
			subtitle={patientLabel}
			saveLabel={t('common.edit')}
			onSave={note && canEdit('notes') ? onEdit : undefined}
		>
			{renderBody()}
		</Sheet>
	);
}

import { useLocalSearchParams } from 'expo-router';
import { NoteSheet } from '@/components/notes/NoteSheet';

export default function NoteFormRoute() {
	const { patientId, noteId } = useLocalSearchParams();
	// A link can replace the parameters of the open sheet, and the typed text must not follow.
	return <NoteSheet key={`${patientId}/${noteId}`} patientId={patientId} noteId={noteId} />;
}

import { useLocalSearchParams } from 'expo-router';
import { AttachmentFormSheet } from '@/components/documents/AttachmentFormSheet';

export default function AttachmentFormRoute() {
	const { patientId, consultationId } = useLocalSearchParams();
	return <AttachmentFormSheet patientId={patientId} consultationId={consultationId} />;
}

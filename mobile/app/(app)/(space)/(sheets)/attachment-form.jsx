import { useLocalSearchParams } from 'expo-router';
import { AttachmentFormSheet } from '@/components/documents/AttachmentFormSheet';

export default function AttachmentFormRoute() {
	const { patientId, consultationId, interruptedSource } = useLocalSearchParams();
	return (
		<AttachmentFormSheet
			patientId={patientId}
			consultationId={consultationId}
			interruptedSource={interruptedSource}
		/>
	);
}

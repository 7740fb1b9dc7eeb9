import { useLocalSearchParams } from 'expo-router';
import { AttachmentScreen } from '@/components/documents/AttachmentScreen';

export default function AttachmentRoute() {
	const { attachmentId } = useLocalSearchParams();
	return <AttachmentScreen attachmentId={attachmentId} />;
}

import { useLocalSearchParams } from 'expo-router';
import { RenameAttachmentSheet } from '@/components/documents/RenameAttachmentSheet';

export default function RenameAttachmentRoute() {
	const { attachmentId } = useLocalSearchParams();
	return <RenameAttachmentSheet attachmentId={attachmentId} />;
}

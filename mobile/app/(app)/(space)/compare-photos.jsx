import { useLocalSearchParams } from 'expo-router';
import { PhotoComparisonScreen } from '@/components/documents/PhotoComparisonScreen';

export default function ComparePhotosRoute() {
	const { patientId, attachmentId } = useLocalSearchParams();
	return <PhotoComparisonScreen patientId={patientId} attachmentId={attachmentId} />;
}

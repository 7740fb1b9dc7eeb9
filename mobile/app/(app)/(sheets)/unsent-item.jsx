import { useLocalSearchParams } from 'expo-router';
import { UnsentItemSheet } from '@/components/sync/UnsentItemSheet';

export default function UnsentItemRoute() {
	const { itemId } = useLocalSearchParams();
	return <UnsentItemSheet itemId={itemId} />;
}

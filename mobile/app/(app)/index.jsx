import { Redirect } from 'expo-router';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';

export default function StartRoute() {
	const space = useCurrentSpace();
	return <Redirect href={space ? '/patients' : '/spaces'} />;
}

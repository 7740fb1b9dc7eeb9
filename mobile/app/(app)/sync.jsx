import { SyncScreen } from '@/components/sync/SyncScreen';

// Outside (space), so that "Not sent" is reachable after the user's only space is lost.
export default function SyncRoute() {
	return <SyncScreen />;
}

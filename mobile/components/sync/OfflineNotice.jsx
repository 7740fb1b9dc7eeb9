import { Notice } from '@/components/ui/Notice';
import { useIsConnected } from '@/hooks/useIsConnected';

/** Shows `title` while the device is offline, on a screen whose action needs the server. */
export function OfflineNotice({ title }) {
	const isConnected = useIsConnected();
	if (isConnected) return null;
	return <Notice tone="warning" icon="cloud-offline-outline" title={title} />;
}

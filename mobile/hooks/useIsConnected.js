import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';

/** Returns whether the device has a network. Unlike `useSyncStatus`, it works before sign-in. */
export function useIsConnected() {
	const { network } = useServices();
	const [isConnected, setIsConnected] = useState(true);
	useEffect(() => network.subscribe(setIsConnected), [network]);
	return isConnected;
}

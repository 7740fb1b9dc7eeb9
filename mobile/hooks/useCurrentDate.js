import { useSyncExternalStore } from 'react';
import { useServices } from '@/hooks/useServices';
import { formatIsoDate } from '@/lib/formatDate';

/** Returns the device's date as YYYY-MM-DD, read again when the app returns to the foreground. */
export function useCurrentDate() {
	const { appState, clock } = useServices();
	return useSyncExternalStore(appState.subscribe, () => formatIsoDate(clock.now()));
}

import { startOfMinute } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { useServices } from '@/hooks/useServices';

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener) {
	const intervalId = setInterval(listener, POLL_INTERVAL_MS);
	return () => clearInterval(intervalId);
}

/** Returns the current minute as an ISO instant. */
export function useCurrentTime() {
	const { clock } = useServices();
	return useSyncExternalStore(subscribeToClock, () => startOfMinute(clock.now()).toISOString());
}

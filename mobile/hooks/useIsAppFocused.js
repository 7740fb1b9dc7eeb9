import { useSyncExternalStore } from 'react';
import { useServices } from '@/hooks/useServices';

export function useIsAppFocused() {
	const { appFocus } = useServices();
	return useSyncExternalStore(appFocus.subscribe, appFocus.isFocused);
}

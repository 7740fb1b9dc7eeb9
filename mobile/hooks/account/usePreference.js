import { useCallback } from 'react';

import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useSessionState } from '@/hooks/account/useSessionState';

/** Returns `[value, setValue]` for a setting of the signed-in account on this device. */
export function usePreference(key, defaultValue) {
	const preferences = useSessionState(({ account }) => account?.preferences);
	const value = useAccountStore('preferences', (values) => values[key]);
	const setValue = useCallback(
		(newValue) => preferences.setPreference(key, newValue),
		[preferences, key],
	);
	return [value ?? defaultValue, setValue];
}

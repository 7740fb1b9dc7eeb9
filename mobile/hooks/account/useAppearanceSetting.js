import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/lib/toast';

// A device setting, stored unencrypted because it also applies before sign-in.
const APPEARANCE_KEY = 'appearance';

/** Returns `[appearance, setAppearance]`, where `appearance` is 'system', 'light' or 'dark'. */
export function useAppearanceSetting() {
	const { keyValueStore } = useServices();
	const [appearance, setAppearance] = useState('system');

	useEffect(() => {
		keyValueStore
			.multiGet([APPEARANCE_KEY])
			.then(
				([[, storedAppearance]]) => setAppearance(storedAppearance ?? 'system'),
				showErrorToast,
			);
	}, [keyValueStore]);

	const saveAppearance = useCallback(
		(nextAppearance) => {
			setAppearance(nextAppearance);
			keyValueStore.multiSet([[APPEARANCE_KEY, nextAppearance]]).catch(showErrorToast);
		},
		[keyValueStore],
	);

	return [appearance, saveAppearance];
}

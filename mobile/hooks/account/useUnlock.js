import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useIsAppFocused } from '@/hooks/useIsAppFocused';
import { useSessionState } from '@/hooks/account/useSessionState';

/** Returns the action that shows the device's prompt, and runs it once when the app has focus. */
export function useUnlock() {
	const { t } = useTranslation();
	const lock = useSessionState(({ account }) => account?.lock);
	const isFocused = useIsAppFocused();
	const hasPromptedRef = useRef(false);
	const unlockAction = useAsyncAction(() => lock.unlock(t('security.lock.prompt')));

	useEffect(() => {
		// Closing the prompt returns the focus, so prompting on every focus would never end.
		if (!isFocused || hasPromptedRef.current) return;
		hasPromptedRef.current = true;
		unlockAction.run();
	});

	return unlockAction;
}

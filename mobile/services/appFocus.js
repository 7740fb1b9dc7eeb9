import { AppState } from 'react-native';

/** Unlike `appState`, focus is also lost in the iOS app switcher and under a system prompt. */
export const appFocus = {
	isFocused: () => AppState.currentState === 'active',

	/** Calls `listener()` when the focus may have changed. Returns an unsubscriber. */
	subscribe(listener) {
		const subscription = AppState.addEventListener('change', listener);
		return () => subscription.remove();
	},
};

import { AppState } from 'react-native';

export const appState = {
	/** Calls `listener(isActive)` on entering or leaving the background. Returns an unsubscriber. */
	subscribe(listener) {
		const subscription = AppState.addEventListener('change', (state) =>
			listener(state !== 'background'),
		);
		return () => subscription.remove();
	},
};

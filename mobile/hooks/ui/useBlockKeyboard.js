import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Keeps the keyboard closed while `isBlocked`, also when a hidden field takes the focus. */
export function useBlockKeyboard(isBlocked) {
	useEffect(() => {
		if (!isBlocked) return undefined;
		Keyboard.dismiss();
		// Android sends no keyboardWillShow.
		const subscriptions = ['keyboardWillShow', 'keyboardDidShow'].map((eventName) =>
			Keyboard.addListener(eventName, () => Keyboard.dismiss()),
		);
		return () => subscriptions.forEach((subscription) => subscription.remove());
	}, [isBlocked]);
}

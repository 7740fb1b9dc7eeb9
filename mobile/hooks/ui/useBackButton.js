import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller's screen is on top, Android's back button calls only `onBack`, if given. */
export function useBackButton(onBack) {
	const isFocused = useIsFocused();
	const handleBack = useEffectEvent(() => {
		onBack?.();
		return true;
	});

	useEffect(() => {
		if (Platform.OS !== 'android' || !isFocused) return undefined;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
		return () => subscription.remove();
	}, [isFocused]);
}

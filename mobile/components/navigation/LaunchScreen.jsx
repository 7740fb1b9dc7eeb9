import { View } from 'react-native';
import { Logo } from '@/components/ui/Logo';

/** Continues the splash screen while the cached session is read. */
export function LaunchScreen() {
	return (
		<View className="flex-1 items-center justify-center bg-background">
			<Logo size={96} />
		</View>
	);
}

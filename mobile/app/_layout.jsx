import { Slot } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppLock } from '@/components/lock/AppLock';
import { ClientProvider } from '@/components/providers/ClientProvider';
import { ThemeProvider } from '@/components/providers/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout() {
	return (
		<GestureHandlerRootView style={{ flex: 1 }}>
			<KeyboardProvider>
				<ThemeProvider>
					<ClientProvider>
						<AppLock>
							<Slot />
							<ToastHost />
						</AppLock>
					</ClientProvider>
				</ThemeProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}

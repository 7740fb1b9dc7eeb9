import { Stack } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/ui/OverlayHost';

function getScreenOptions({ route }) {
	const isSheet = route.name.startsWith('(sheets)/');
	return isSheet ? { headerShown: false, presentation: 'modal' } : { headerShown: false };
}

// A native sheet has its own insets and covers the root view, so each screen has both providers.
function renderScreenLayout({ children }) {
	return (
		<SafeAreaProvider>
			<OverlayHost>{children}</OverlayHost>
		</SafeAreaProvider>
	);
}

/** A stack that presents each route of its `(sheets)` directory as a page sheet. */
export function AppStack() {
	return <Stack screenOptions={getScreenOptions} screenLayout={renderScreenLayout} />;
}

import { Stack } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OpeningRecorder } from '@/components/audit/OpeningRecorder';
import { ProtectedContent } from '@/components/lock/ProtectedContent';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useRaiseLock } from '@/hooks/useRaiseLock';

function getScreenOptions({ route }) {
	const isSheet = route.name.startsWith('(sheets)/');
	return isSheet ? { headerShown: false, presentation: 'modal' } : { headerShown: false };
}

// A native sheet has its own insets and lies outside the root view, so each screen is wrapped.
function renderScreenLayout({ route, children }) {
	// A group, such as `(space)`, keeps the parameters of the link that first opened it.
	const isGroup = route.name.endsWith(')');
	return (
		<SafeAreaProvider>
			{isGroup ? null : <OpeningRecorder params={route.params} />}
			<ProtectedContent>
				<OverlayHost>{children}</OverlayHost>
			</ProtectedContent>
		</SafeAreaProvider>
	);
}

/** A stack that presents each route of its `(sheets)` directory as a page sheet. */
export function AppStack() {
	const raiseLock = useRaiseLock();
	return (
		<Stack
			screenOptions={getScreenOptions}
			screenLayout={renderScreenLayout}
			screenListeners={{ transitionStart: raiseLock, transitionEnd: raiseLock }}
		/>
	);
}

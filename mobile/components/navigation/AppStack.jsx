import { Stack } from 'expo-router';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OpeningRecorder } from '@/components/audit/OpeningRecorder';
import { ProtectedContent } from '@/components/lock/ProtectedContent';
import { SheetFrame } from '@/components/navigation/SheetFrame';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useRaiseLock } from '@/hooks/account/useRaiseLock';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';

const RECORD_ROUTE_NAME = 'patient/[patientId]';
// Beside the patient list, a record fills a pane and does not slide over the screen.
const PANE_OPTIONS = { animation: 'none', gestureEnabled: false };
const NATIVE_SHEET_OPTIONS = { presentation: 'modal' };
const CENTRED_SHEET_OPTIONS = {
	presentation: 'transparentModal',
	animation: 'fade',
	contentStyle: { backgroundColor: 'transparent' },
};

function isSheet(route) {
	return route.name.startsWith('(sheets)/');
}

function getPresentationOptions(route, { isWide, areSheetsCentred }) {
	if (isSheet(route)) return areSheetsCentred ? CENTRED_SHEET_OPTIONS : NATIVE_SHEET_OPTIONS;
	return isWide && route.name === RECORD_ROUTE_NAME ? PANE_OPTIONS : {};
}

// A native sheet has its own insets and lies outside the root view, so each screen is wrapped.
function renderScreenLayout({ route, children }, areSheetsCentred) {
	// A group, such as `(space)`, keeps the parameters of the link that first opened it.
	const isGroup = route.name.endsWith(')');
	return (
		<SafeAreaProvider>
			{isGroup ? null : <OpeningRecorder params={route.params} />}
			<ProtectedContent>
				<OverlayHost>
					{isSheet(route) ? (
						<SheetFrame isCentred={areSheetsCentred}>{children}</SheetFrame>
					) : (
						children
					)}
				</OverlayHost>
			</ProtectedContent>
		</SafeAreaProvider>
	);
}

/** A stack that presents each route of its `(sheets)` directory as a page sheet. */
export function AppStack() {
	const raiseLock = useRaiseLock();
	const { isWide, isTablet } = useWindowLayout();
	// iPadOS centres a modal screen itself. react-native-screens fills an Android window with it.
	const areSheetsCentred = isTablet && Platform.OS !== 'ios';
	return (
		<Stack
			screenOptions={({ route }) => ({
				headerShown: false,
				...getPresentationOptions(route, { isWide, areSheetsCentred }),
			})}
			screenLayout={(screen) => renderScreenLayout(screen, areSheetsCentred)}
			screenListeners={{ transitionStart: raiseLock, transitionEnd: raiseLock }}
		/>
	);
}

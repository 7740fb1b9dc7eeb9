import { Redirect } from 'expo-router';
import { AppStack } from '@/components/navigation/AppStack';
import { LaunchScreen } from '@/components/navigation/LaunchScreen';
import { PatientListStateProvider } from '@/components/providers/PatientListStateProvider';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { useSpaces } from '@/hooks/spaces/useSpaces';

export { SpaceCrashScreen as ErrorBoundary } from '@/components/navigation/SpaceCrashScreen';

// A link to a record or a sheet opens with the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SpaceLayout() {
	const space = useCurrentSpace();
	const { isLoaded } = useSpaces();
	const canPull = useAccountStore('sync', ({ isOnline, error }) => isOnline && !error);
	// The list of spaces is stored only at the end of the first pull. A redirect would lose the link.
	if (!isLoaded && canPull) return <LaunchScreen />;
	if (!space) return <Redirect href="/spaces" />;
	return (
		<PatientListStateProvider key={space.id}>
			<AppStack />
		</PatientListStateProvider>
	);
}

import { Redirect } from 'expo-router';
import { AppStack } from '@/components/navigation/AppStack';
import { PatientListStateProvider } from '@/components/providers/PatientListStateProvider';
import { useCurrentSpace } from '@/hooks/useCurrentSpace';

export { SpaceCrashScreen as ErrorBoundary } from '@/components/navigation/SpaceCrashScreen';

// A link to a record or a sheet opens with the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SpaceLayout() {
	const space = useCurrentSpace();
	if (!space) return <Redirect href="/spaces" />;
	return (
		<PatientListStateProvider key={space.id}>
			<AppStack />
		</PatientListStateProvider>
	);
}

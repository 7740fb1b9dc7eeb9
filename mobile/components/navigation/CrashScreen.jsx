import { CrashState } from '@/components/navigation/CrashState';
import { ThemeProvider } from '@/components/providers/ThemeProvider';
import { Screen } from '@/components/ui/Screen';

/** Replaces the app after a render error. `retry` mounts it again from encrypted storage. */
export function CrashScreen({ retry }) {
	return (
		<ThemeProvider>
			<Screen>
				<CrashState onRetry={retry} />
			</Screen>
		</ThemeProvider>
	);
}

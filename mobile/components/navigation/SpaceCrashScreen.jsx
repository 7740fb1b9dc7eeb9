import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CrashState } from '@/components/navigation/CrashState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

/**
 * Replaces a space's screens after a render error, while syncing continues. A relaunch returns to
 * the same space, so retrying cannot be the only action.
 */
export function SpaceCrashScreen({ retry }) {
	const { t } = useTranslation();
	return (
		<Screen>
			<ScrollBody>
				<SyncBanner />
				<CrashState onRetry={retry}>
					<Button
						variant="plain"
						label={t('navigation.crash.openSpaces')}
						onPress={() => router.dismissTo('/spaces')}
					/>
				</CrashState>
			</ScrollBody>
		</Screen>
	);
}

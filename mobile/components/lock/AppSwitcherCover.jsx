import { useEffect } from 'react';
import { Platform } from 'react-native';
import { WindowOverlay } from '@/components/lock/WindowOverlay';
import { LaunchScreen } from '@/components/navigation/LaunchScreen';
import { useIsAppFocused } from '@/hooks/useIsAppFocused';
import { useLockState } from '@/hooks/account/useLockState';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/account/useSession';
import { showErrorToast } from '@/lib/toast';

/**
 * Keeps patient data out of the app switcher. The native blur of iOS does not reach page sheets.
 */
export function AppSwitcherCover() {
	const { protectAppSwitcher } = useServices();
	const { status } = useSession();
	const { isLocked } = useLockState();
	const isFocused = useIsAppFocused();

	useEffect(() => {
		protectAppSwitcher().catch(showErrorToast);
	}, [protectAppSwitcher]);

	const isShowingRecords = status === 'signedIn' && !isLocked;
	if (Platform.OS !== 'ios' || isFocused || !isShowingRecords) return null;
	return (
		<WindowOverlay>
			<LaunchScreen />
		</WindowOverlay>
	);
}

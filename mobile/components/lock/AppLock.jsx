import { useCallback, useState } from 'react';
import { AppSwitcherCover } from '@/components/lock/AppSwitcherCover';
import { LockScreen } from '@/components/lock/LockScreen';
import { ProtectedContent } from '@/components/lock/ProtectedContent';
import { WindowOverlay } from '@/components/lock/WindowOverlay';
import { useBlockKeyboard } from '@/hooks/ui/useBlockKeyboard';
import { useLockState } from '@/hooks/account/useLockState';
import { RaiseLockContext } from '@/hooks/account/useRaiseLock';
import { useUnlock } from '@/hooks/account/useUnlock';

/** A new `overlayKey` adds the overlay to the window again, without repeating the prompt. */
function LockOverlay({ overlayKey }) {
	const unlockAction = useUnlock();
	return (
		<WindowOverlay key={overlayKey}>
			<LockScreen unlockAction={unlockAction} />
		</WindowOverlay>
	);
}

/** Shows the lock screen above `children`, which stay mounted so that unsaved work survives. */
export function AppLock({ children }) {
	const { isLocked, isInBackground } = useLockState();
	const [overlayKey, setOverlayKey] = useState(0);
	const raiseLock = useCallback(() => setOverlayKey((key) => key + 1), []);
	useBlockKeyboard(isLocked || isInBackground);

	return (
		<RaiseLockContext value={raiseLock}>
			<ProtectedContent>{children}</ProtectedContent>
			<AppSwitcherCover />
			{isLocked ? <LockOverlay overlayKey={overlayKey} /> : null}
		</RaiseLockContext>
	);
}

import { PortalHost } from '@rn-primitives/portal';
import { useCallback, useId, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { AlertDialog } from '@/components/ui/AlertDialog';
import { OverlayHostContext } from '@/components/ui/Overlay';
import { ConfirmContext } from '@/hooks/ui/useConfirm';

/** Hosts one screen's dialogs. A single host at the root would be behind native sheets. */
export function OverlayHost({ children }) {
	const hostName = useId();
	const [confirmation, setConfirmation] = useState(null);
	const [overlayCount, setOverlayCount] = useState(0);

	const host = useMemo(() => {
		function registerOverlay() {
			setOverlayCount((count) => count + 1);
			return () => setOverlayCount((count) => count - 1);
		}
		return { hostName, registerOverlay };
	}, [hostName]);

	const confirm = useCallback((dialogProps) => {
		Keyboard.dismiss();
		return new Promise((resolve) => setConfirmation({ dialogProps, resolve }));
	}, []);

	function resolveConfirmation(isConfirmed) {
		setConfirmation(null);
		confirmation.resolve(isConfirmed);
	}

	function chooseAlternative() {
		resolveConfirmation(false);
		confirmation.dialogProps.onAlternative();
	}

	return (
		<OverlayHostContext value={host}>
			<ConfirmContext value={confirm}>
				{/* Android has no modal views, so TalkBack would otherwise read what a dialog covers. */}
				<View collapsable={false} aria-hidden={overlayCount > 0} className="flex-1">
					{children}
				</View>
				{confirmation ? (
					<AlertDialog
						{...confirmation.dialogProps}
						onConfirm={() => resolveConfirmation(true)}
						onAlternative={confirmation.dialogProps.onAlternative && chooseAlternative}
						onCancel={() => resolveConfirmation(false)}
					/>
				) : null}
				<PortalHost name={hostName} />
			</ConfirmContext>
		</OverlayHostContext>
	);
}

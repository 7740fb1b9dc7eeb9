import { PortalHost } from '@rn-primitives/portal';
import { useCallback, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { AlertDialog } from '@/components/ui/AlertDialog';
import { OverlayHostNameContext } from '@/components/ui/Overlay';
import { ConfirmContext } from '@/hooks/useConfirm';

/** Hosts one screen's dialogs. A single host at the root would be behind native sheets. */
export function OverlayHost({ children }) {
	const hostName = useId();
	const [confirmation, setConfirmation] = useState(null);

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
		<OverlayHostNameContext value={hostName}>
			<ConfirmContext value={confirm}>
				{children}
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
		</OverlayHostNameContext>
	);
}

import { Portal } from '@rn-primitives/portal';
import { createContext, useContext, useEffect, useId } from 'react';

export const OverlayHostContext = createContext(null);

/** Renders `children` above the current screen, in its OverlayHost. */
export function Overlay({ children }) {
	const { hostName, registerOverlay } = useContext(OverlayHostContext);
	useEffect(() => registerOverlay(), [registerOverlay]);
	return (
		<Portal name={useId()} hostName={hostName}>
			{children}
		</Portal>
	);
}

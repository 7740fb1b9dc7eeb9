import { Portal } from '@rn-primitives/portal';
import { createContext, useContext, useId } from 'react';

export const OverlayHostNameContext = createContext(undefined);

/** Renders `children` above the current screen, in its OverlayHost. */
export function Overlay({ children }) {
	const hostName = useContext(OverlayHostNameContext);
	return (
		<Portal name={useId()} hostName={hostName}>
			{children}
		</Portal>
	);
}

import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel?, isDestructive? })`, which shows an
 * alert dialog above the current screen and resolves with whether the user confirmed.
 * `alternativeLabel` and `onAlternative` add a third button, which counts as not confirmed.
 */
export function useConfirm() {
	return useContext(ConfirmContext);
}

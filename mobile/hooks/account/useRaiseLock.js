import { createContext, useContext } from 'react';

export const RaiseLockContext = createContext(null);

/**
 * Returns `raiseLock()`, which puts a visible lock screen back on top. iOS presents a new sheet
 * above everything in the window, and a link can open one while the app is locked.
 */
export function useRaiseLock() {
	return useContext(RaiseLockContext);
}

import { createContext, useContext } from 'react';

export const APPEARANCES = ['system', 'light', 'dark'];

export const ThemeContext = createContext(null);

/**
 * Returns `{ colors, scheme, appearance, setAppearance }`. Use `colors` only where a class cannot
 * reach.
 */
export function useTheme() {
	return useContext(ThemeContext);
}

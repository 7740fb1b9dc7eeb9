import { createContext } from 'react';

/**
 * `<SpaceScope value={spaceId}>` makes that space the current one for the hooks below it, for a
 * screen that shows records of a space other than the selected one.
 */
export const SpaceScope = createContext(undefined);

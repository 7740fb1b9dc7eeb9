import { createContext, useContext } from 'react';

export const ClientContext = createContext(null);

export function useClient() {
	return useContext(ClientContext);
}

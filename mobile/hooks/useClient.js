import { createContext, use } from 'react';

export const ClientContext = createContext(null);

export function useClient() {
	return use(ClientContext);
}

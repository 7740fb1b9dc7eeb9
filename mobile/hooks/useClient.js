import { use } from 'react';

import { ClientContext } from '@/components/providers/ClientProvider';

export function useClient() {
	return use(ClientContext);
}

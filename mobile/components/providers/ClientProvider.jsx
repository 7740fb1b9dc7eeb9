import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ClientContext } from '@/hooks/useClient';
import { useServices } from '@/hooks/useServices';
import { createClient } from '@/sync/createClient';

function createQueryClient() {
	// A failed request shows its error and a retry button at once, instead of a long wait.
	const options = { retry: false, networkMode: 'always' };
	return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Runs the client for as long as it is mounted. A failed start goes to the error boundary. */
export function ClientProvider({ children }) {
	const services = useServices();
	const [client] = useState(() => createClient(services));
	const [queryClient] = useState(createQueryClient);
	const [startError, setStartError] = useState(null);

	useEffect(() => {
		client.start().catch(setStartError);
		return () => {
			client.stop();
		};
	}, [client]);

	useEffect(
		() =>
			client.sessionStore.subscribe((session, previousSession) => {
				if (previousSession.account && !session.account) queryClient.clear();
			}),
		[client, queryClient],
	);

	useEffect(() => () => queryClient.clear(), [queryClient]);

	if (startError) throw startError;

	return (
		<ClientContext value={client}>
			<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
		</ClientContext>
	);
}

import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '@/hooks/useApi';
import { useClient } from '@/hooks/useClient';
import { useServices } from '@/hooks/useServices';
import { SHARING_QUERY_KEY } from '@/hooks/spaces/useSharingQuery';

/**
 * Returns `sendRequest(apiFunction, parameters)` for a change to a space, a member or an invitation.
 * It reloads the three in the background, after a failure too, since stale data is a likely cause.
 */
export function useSharingRequest() {
	const api = useApi();
	const queryClient = useQueryClient();
	const { syncNow } = useClient();
	const { haptics } = useServices();

	return async function sendRequest(apiFunction, parameters) {
		try {
			await apiFunction(api, parameters);
			haptics.notifySuccess();
		} finally {
			queryClient.invalidateQueries({ queryKey: [SHARING_QUERY_KEY] });
			syncNow();
		}
	};
}

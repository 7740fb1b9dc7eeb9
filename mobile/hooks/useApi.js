import { useSessionState } from '@/hooks/account/useSessionState';

/** Returns the axios instance of the current session. Its requests reject with ApiError. */
export function useApi() {
	return useSessionState(({ api }) => api);
}

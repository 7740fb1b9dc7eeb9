export function isConnectionError(error) {
	return error?.code === 'network_error' || error?.code === 'timeout';
}

/** Reads the sync store. A network on which records cannot sync either counts as offline. */
export function isConnected({ isOnline, error }) {
	return isOnline && !isConnectionError(error);
}

import NetInfo from '@react-native-community/netinfo';

// The default reachability probe calls a third-party host. A failed sync tells the app as much.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
	/** Calls `listener(isOnline)` with the current state and each change. Returns an unsubscriber. */
	subscribe: (listener) =>
		NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};

import { useRef, useState } from 'react';

/**
 * Wraps an async `action` for a button. `run` ignores presses while the action runs and never
 * rejects: a failure is exposed as `error` and passed to `onError`.
 */
export function useAsyncAction(action, { onError } = {}) {
	const [state, setState] = useState({ isRunning: false, error: null });
	const isRunningRef = useRef(false);

	async function run(...parameters) {
		if (isRunningRef.current) return;
		isRunningRef.current = true;
		setState({ isRunning: true, error: null });
		try {
			await action(...parameters);
			setState({ isRunning: false, error: null });
		} catch (error) {
			setState({ isRunning: false, error });
			onError?.(error);
		} finally {
			isRunningRef.current = false;
		}
	}

	return { ...state, run };
}

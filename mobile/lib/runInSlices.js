/** Short enough that a press or a frame is not delayed noticeably. */
const SLICE_DURATION_MS = 16;

/** Resolves once pending events and rendering have been processed. */
export function yieldToEventLoop() {
	return new Promise((resolve) => setTimeout(resolve));
}

/**
 * Runs `generator` without blocking the screen, and resolves with its return value, or with null
 * once `signal` is aborted. `onProgress` receives the number of times that it has yielded.
 */
export async function runInSlices(generator, { signal, onProgress }) {
	let stepCount = 0;
	while (true) {
		await yieldToEventLoop();
		if (signal.aborted) return null;
		const deadline = performance.now() + SLICE_DURATION_MS;
		do {
			const { done, value } = generator.next();
			if (done) return value;
			stepCount += 1;
		} while (performance.now() < deadline);
		onProgress(stepCount);
	}
}

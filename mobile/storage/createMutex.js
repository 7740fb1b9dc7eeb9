/** Returns `runExclusive(task)`, which runs async tasks one at a time, in call order. */
export function createMutex() {
	let previousTask = Promise.resolve();

	return function runExclusive(task) {
		const result = previousTask.then(() => task());
		previousTask = Promise.allSettled([result]);
		return result;
	};
}

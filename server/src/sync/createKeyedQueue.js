/** Runs the tasks of one key one at a time, in order; tasks of different keys run concurrently. */
export function createKeyedQueue() {
	const lastTaskByKey = new Map();

	async function runTask(key, task) {
		const previousTask = lastTaskByKey.get(key) ?? Promise.resolve();
		// The previous task's error goes to its own caller, so this one runs in either case.
		const currentTask = previousTask.then(task, task);
		lastTaskByKey.set(key, currentTask);
		try {
			return await currentTask;
		} finally {
			if (lastTaskByKey.get(key) === currentTask) lastTaskByKey.delete(key);
		}
	}

	return { runTask };
}

import { withTransaction } from './withTransaction.js';

/**
 * Returns `enqueueTransaction(key, callback)`, which runs the transactions of one key in order.
 * They wait here and not on a row lock, where each would hold a connection of `pool`.
 */
export function createTransactionQueue(pool) {
	const lastTaskByKey = new Map();

	return async function enqueueTransaction(key, callback) {
		const runTransaction = () => withTransaction(pool, callback);
		const previousTask = lastTaskByKey.get(key) ?? Promise.resolve();
		// The previous task's error goes to its own caller, so this one runs in either case.
		const currentTask = previousTask.then(runTransaction, runTransaction);
		lastTaskByKey.set(key, currentTask);
		try {
			return await currentTask;
		} finally {
			if (lastTaskByKey.get(key) === currentTask) lastTaskByKey.delete(key);
		}
	};
}

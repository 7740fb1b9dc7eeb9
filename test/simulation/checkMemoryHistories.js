import fc from 'fast-check';
import { createMemoryServer } from '../support/memoryServer.js';
import { anyHistory } from './histories.js';
import { runHistory } from './runHistory.js';

/**
 * Runs histories against the in-memory server, and rejects with the smallest failing one.
 * `applyBatch` replaces the server's merge; the other options are those of `fc.assert`.
 */
export function checkMemoryHistories({ applyBatch, ...options }) {
	const property = fc.asyncProperty(anyHistory, (history) =>
		runHistory(createMemoryServer({ pageSize: history.pageSize, applyBatch }), history),
	);
	return fc.assert(property, options);
}

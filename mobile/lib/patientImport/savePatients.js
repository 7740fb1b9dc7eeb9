import chunk from 'lodash/chunk.js';
import { yieldToEventLoop } from '../runInSlices.js';

const BATCH_SIZE = 200;

/**
 * Queues `patients` in order until `signal` is aborted, and calls `onBatchSaved(patientCount)`
 * after each batch. A batch is saved whole or not at all.
 */
export async function savePatients(patients, { createRecords, signal, onBatchSaved }) {
	for (const batch of chunk(patients, BATCH_SIZE)) {
		await yieldToEventLoop();
		if (signal.aborted) return;
		await createRecords('patient', batch);
		onBatchSaved(batch.length);
	}
}

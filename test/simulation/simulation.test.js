import { applyChanges } from '@curvalis/domain/sync/applyChanges';
import fc from 'fast-check';
import { startTestServer } from '../support/testServer.js';
import { checkMemoryHistories } from './checkMemoryHistories.js';
import { createPostgresSpace } from './createPostgresSpace.js';
import { historyWithoutRestores } from './histories.js';
import { runHistory } from './runHistory.js';

// Shrinking a failing history takes minutes, so it is left to `npm run simulate`.
const OPTIONS = { seed: 1, endOnFailure: true };

test('the invariants hold in 200 histories against the in-memory server', () =>
	checkMemoryHistories({ ...OPTIONS, numRuns: 200 }));

describe('against the real server and PostgreSQL', () => {
	let server;
	beforeAll(async () => {
		server = await startTestServer();
	});
	afterAll(() => server.stop());

	const property = fc.asyncProperty(historyWithoutRestores, async (history) =>
		runHistory(await createPostgresSpace(server), history),
	);

	test('the invariants hold in 12 histories', () =>
		fc.assert(property, { ...OPTIONS, numRuns: 12 }));
});

describe('with a deliberately broken server', () => {
	const checkHistories = (applyBatch) =>
		checkMemoryHistories({ ...OPTIONS, numRuns: 200, applyBatch });

	test('a merge that keeps only the latest text is reported as lost text', async () => {
		function applyWithoutConflicts(request) {
			const batch = applyChanges(request);
			return { ...batch, changedRecords: { ...batch.changedRecords, conflict: [] } };
		}

		await expect(checkHistories(applyWithoutConflicts)).rejects.toHaveProperty(
			'cause.message',
			expect.stringContaining('Saved text was lost'),
		);
	});

	test('forgetting the applied change ids is reported as a change applied twice', async () => {
		const applyWithoutOutcomes = (request) => applyChanges({ ...request, storedOutcomes: [] });

		await expect(checkHistories(applyWithoutOutcomes)).rejects.toHaveProperty(
			'cause.message',
			expect.stringContaining('applied twice'),
		);
	});
});

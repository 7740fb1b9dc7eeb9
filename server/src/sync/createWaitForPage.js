import { createChangeListener } from './createChangeListener.js';
import { readPage } from './readPage.js';

function hasChanges(page, cursor) {
	return (
		page.hasMore ||
		Object.keys(page.records).length > 0 ||
		page.cursor.spacesHash !== cursor.spacesHash
	);
}

/**
 * Returns `waitForPage({ userId, cursor, signal })`, which resolves to the first page that has
 * something new for the user, or to an empty one once `signal` aborts. It holds no database
 * connection while it waits.
 */
export function createWaitForPage({ pool, config, logger, shutdown }) {
	const changeListener = createChangeListener({
		databaseUrl: config.databaseUrl,
		logger,
		signal: shutdown.signal,
	});

	return async function waitForPage({ userId, cursor, signal }) {
		let resolveWait;
		const endWait = () => resolveWait();
		const unsubscribe = changeListener.subscribe(
			[userId, ...Object.keys(cursor.positions)],
			endWait,
		);
		signal.addEventListener('abort', endWait);
		try {
			for (;;) {
				// Created before the read, so that a commit during the read is not missed.
				const wait = new Promise((resolve) => {
					resolveWait = resolve;
				});
				const page = await readPage(pool, userId, cursor);
				if (hasChanges(page, cursor) || signal.aborted) return page;
				await wait;
				if (signal.aborted) return page;
			}
		} finally {
			unsubscribe();
		}
	};
}

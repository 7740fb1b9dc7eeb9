import { setMaxListeners } from 'node:events';
import { MAX_CHANGES_PER_PUSH } from '@curvalis/domain/schemas/change';
import { Router } from 'express';
import { z } from 'zod';
import { createAuthenticate } from '../auth/authenticate.js';
import { createPushChanges } from './createPushChanges.js';
import { createWaitForPage } from './createWaitForPage.js';
import { decodeCursor, encodeCursor } from './cursor.js';
import { findLostVersions } from './databaseRestore.js';
import { readPage } from './readPage.js';

const MAX_TIMEOUT_SECONDS = 25;

// A change needs only an id here: anything else that is wrong with it becomes its own result.
const pushBodySchema = z.object({
	changes: z
		.array(z.unknown())
		.max(MAX_CHANGES_PER_PUSH)
		.pipe(z.array(z.looseObject({ id: z.string() }))),
});

const pullQuerySchema = z.object({
	since: z.string().optional(),
	timeoutSeconds: z.coerce.number().min(0).max(MAX_TIMEOUT_SECONDS).default(0),
});

/** Returns a signal that aborts after the timeout, when the client disconnects, or on shutdown. */
function createWaitSignal({ timeoutSeconds, response, shutdownSignal }) {
	if (shutdownSignal.aborted || response.closed) return AbortSignal.abort();
	const controller = new AbortController();
	const abortWait = () => controller.abort();
	const timer = setTimeout(abortWait, timeoutSeconds * 1000);
	shutdownSignal.addEventListener('abort', abortWait);
	response.on('close', () => {
		clearTimeout(timer);
		shutdownSignal.removeEventListener('abort', abortWait);
		abortWait();
	});
	return controller.signal;
}

export function createSyncRouter(dependencies) {
	const { pool } = dependencies;
	const pushChanges = createPushChanges(dependencies);
	const waitForPage = createWaitForPage(dependencies);
	const shutdownSignal = dependencies.shutdown.signal;
	// Each waiting pull adds a listener.
	setMaxListeners(Infinity, shutdownSignal);
	const router = Router();

	router.post('/sync/push', async (request, response) => {
		const { changes } = pushBodySchema.parse(request.body);
		const results = await pushChanges(request.user.id, changes);
		response.json({ results, lostVersions: await findLostVersions(pool, request.user.id) });
	});

	async function loadPage(request, response, next) {
		const { since, timeoutSeconds } = pullQuerySchema.parse(request.query);
		const userId = request.user.id;
		const cursor = decodeCursor(since);
		if (timeoutSeconds === 0) {
			response.locals.page = await readPage(pool, userId, cursor);
		} else {
			const signal = createWaitSignal({ timeoutSeconds, response, shutdownSignal });
			response.locals.page = await waitForPage({ userId, cursor, signal });
		}
		if (!response.closed) next();
	}

	// The session is checked again before sending, because it may have been revoked during the wait.
	router.get('/sync', loadPage, createAuthenticate(dependencies), async (request, response) => {
		const { page } = response.locals;
		const lostVersions = await findLostVersions(pool, request.user.id);
		response.json({ ...page, cursor: encodeCursor(page.cursor), lostVersions });
	});

	return router;
}

import { Router } from 'express';
import { HttpError } from '../http/HttpError.js';

export function createHealthRouter({ pool }) {
	const router = Router();

	router.get('/health', async (_request, response) => {
		try {
			await pool.query('SELECT 1');
		} catch (cause) {
			throw new HttpError(503, 'database_unavailable', 'The database query failed', { cause });
		}
		response.json({ status: 'ok' });
	});

	return router;
}

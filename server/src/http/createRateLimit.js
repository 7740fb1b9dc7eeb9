import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './HttpError.js';

/** Allows `limit` uses per key in `windowSeconds`, counted across all server processes. */
export function createRateLimit({ pool, name, limit, windowSeconds }) {
	const limiter = new RateLimiterPostgres({
		storeClient: pool,
		tableName: 'rate_limits',
		tableCreated: true,
		clearExpiredByTimeout: false,
		keyPrefix: name,
		points: limit,
		duration: windowSeconds,
	});

	/** Counts one use of `key`, and throws a 429 `HttpError` past the limit. */
	async function consume(key) {
		try {
			await limiter.consume(key);
		} catch (rejection) {
			if (!(rejection instanceof RateLimiterRes)) throw rejection;
			const message = `${name} exceeds the limit of ${limit} per ${windowSeconds} seconds`;
			const headers = { 'Retry-After': Math.ceil(rejection.msBeforeNext / 1000) };
			throw new HttpError(429, 'rate_limited', message, { headers });
		}
	}

	return { consume, reset: (key) => limiter.delete(key) };
}

export async function deleteExpiredRateLimits(database, now) {
	await database.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}

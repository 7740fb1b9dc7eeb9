import { setTimeout } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import { createPool } from '../database/createPool.js';
import { withTransaction } from '../database/withTransaction.js';
import { SCHEDULED_JOBS } from './scheduledJobs.js';

const MAX_CONNECTION_COUNT = 2;
const DRAIN_CHECK_INTERVAL_MS = 10;

async function runJob({ name, run }, dependencies) {
	try {
		await run(dependencies);
	} catch (error) {
		dependencies.logger.error({ err: error, jobName: name }, 'job failed');
		// pg-boss retries a job that throws.
		throw error;
	}
}

/**
 * Runs `jobs` on their schedules until `stop()`. Every server process calls this, and pg-boss gives
 * each run to one of them.
 */
export async function startJobs(dependencies, jobs = SCHEDULED_JOBS) {
	const { config, pool, logger } = dependencies;
	const jobPool = createPool({
		databaseUrl: config.databaseUrl,
		logger,
		maxConnectionCount: MAX_CONNECTION_COUNT,
	});
	const boss = new PgBoss({ db: { executeSql: (text, values) => jobPool.query(text, values) } });
	boss.on('error', (error) => logger.warn({ err: error }, 'job scheduler error'));

	await withTransaction(pool, async (client) => {
		// pg-boss deadlocks when two processes create a queue at the same time.
		await client.query("SELECT pg_advisory_xact_lock(hashtext('start_jobs'))");
		await boss.start();
		for (const job of jobs) {
			await boss.createQueue(job.name);
			await boss.schedule(job.name, job.cron);
		}
	});
	for (const job of jobs) await boss.work(job.name, () => runJob(job, dependencies));

	async function stop() {
		await boss.stop();
		// A closed pool never settles a queued query, and pg-boss would wait for that worker forever.
		while (jobPool.waitingCount > 0) await setTimeout(DRAIN_CHECK_INTERVAL_MS);
		await jobPool.end();
	}

	return { stop };
}

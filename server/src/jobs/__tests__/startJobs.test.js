import PgBoss from 'pg-boss';
import { startTestServer } from '../../../../test/support/testServer.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { SCHEDULED_JOBS } from '../scheduledJobs.js';
import { startJobs } from '../startJobs.js';

const PROCESS_COUNT = 3;
const LEAP_DAY_CRON = '0 0 29 2 *';

let server;
let schedulers;

beforeEach(async () => {
	server = await startTestServer();
});
afterEach(async () => {
	await Promise.all(schedulers.map((scheduler) => scheduler.stop()));
	await server.stop();
});

function startSchedulers(jobs) {
	return Promise.all(
		Array.from({ length: PROCESS_COUNT }, () => startJobs(server.dependencies, jobs)),
	);
}

test('processes that start together on a new database schedule each job once', async () => {
	schedulers = await startSchedulers();

	const { rows } = await server.pool.query('SELECT name FROM pgboss.schedule');
	const listNames = (items) => items.map(({ name }) => name).sort();
	expect(listNames(rows)).toEqual(listNames(SCHEDULED_JOBS));
});

test('a run that is due goes to exactly one process', async () => {
	let runCount = 0;
	const job = { name: 'count-runs', cron: LEAP_DAY_CRON, run: () => (runCount += 1) };
	const boss = new PgBoss({ connectionString: server.databaseUrl, schedule: false });
	schedulers = [...(await startSchedulers([job])), await boss.start()];

	const jobId = await boss.send(job.name);
	await waitUntil(async () => (await boss.getJobById(job.name, jobId)).state === 'completed');

	expect(runCount).toBe(1);
});

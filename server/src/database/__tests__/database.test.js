import { createTestDatabase } from '../../../../test/support/testDatabase.js';
import { createLogger } from '../../createLogger.js';
import { createPool } from '../createPool.js';
import { runMigrations } from '../runMigrations.js';
import { withTransaction } from '../withTransaction.js';

let database;
let pool;

beforeAll(async () => {
	database = await createTestDatabase();
	pool = createPool({ databaseUrl: database.url, logger: createLogger({ level: 'silent' }) });
});
afterAll(async () => {
	await pool.end();
	await database.drop();
});

test('reads a date as a string', async () => {
	const { rows } = await pool.query(`SELECT '1980-03-01'::date AS "birthDate"`);

	expect(rows).toEqual([{ birthDate: '1980-03-01' }]);
});

test('applies no migration twice', async () => {
	expect(await runMigrations(database.url)).toEqual([]);
});

test('rolls a transaction back when its callback throws', async () => {
	const transaction = withTransaction(pool, async (client) => {
		await client.query(`INSERT INTO users (email) VALUES ('ana@example.test')`);
		throw new Error('callback failed');
	});

	await expect(transaction).rejects.toThrow('callback failed');
	expect((await pool.query('SELECT FROM users')).rowCount).toBe(0);
});

test('reconnects after PostgreSQL terminates a connection during a transaction', async () => {
	const transaction = withTransaction(pool, (client) =>
		client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
	);

	await expect(transaction).rejects.toMatchObject({ code: '57P01' });
	expect((await pool.query('SELECT 1')).rowCount).toBe(1);
});

test('reconnects after PostgreSQL terminates an idle connection', async () => {
	const removal = new Promise((resolve) => pool.once('remove', resolve));

	await pool.query(`SET idle_session_timeout = '10ms'`);
	await removal;

	expect((await pool.query('SELECT 1')).rowCount).toBe(1);
});

import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createTestDatabase } from '../../../test/support/testDatabase.js';
import { TEST_ENVIRONMENT } from '../../../test/support/testServer.js';

const MAIN_PATH = fileURLToPath(new URL('../main.js', import.meta.url));
let database;

beforeAll(async () => {
	database = await createTestDatabase();
});
afterAll(() => database.drop());

async function spawnServer() {
	const env = { ...TEST_ENVIRONMENT, DATABASE_URL: database.url };
	const child = spawn(process.execPath, [MAIN_PATH], { env });
	const exitEvent = once(child, 'exit');
	const logLines = createInterface(child.stdout);
	const { port } = JSON.parse(await once(logLines, 'line'));
	return { child, exitEvent, logLines, port };
}

test('exits with a message that names a missing variable', () => {
	const result = spawnSync(process.execPath, [MAIN_PATH], {
		env: TEST_ENVIRONMENT,
		encoding: 'utf8',
	});

	expect(result.status).toBe(1);
	expect(result.stderr).toContain('DATABASE_URL is required');
});

test('completes the request in progress on SIGTERM, then exits with code 0', async () => {
	const { child, exitEvent, logLines, port } = await spawnServer();
	const request = http.request(`http://127.0.0.1:${port}/auth/verify`, {
		method: 'POST',
		headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
	});
	await once(request, 'continue');

	child.kill('SIGTERM');
	await once(logLines, 'line');
	request.end(JSON.stringify({ email: 'ana@example.test', code: '000000' }));
	const [response] = await once(request, 'response');

	expect(response.statusCode).toBe(401);
	expect(await exitEvent).toEqual([0, null]);
});

test('exits with code 0 on SIGTERM during the first job poll', async () => {
	const { child, exitEvent } = await spawnServer();

	child.kill('SIGTERM');

	expect(await exitEvent).toEqual([0, null]);
});

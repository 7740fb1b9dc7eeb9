import { spawnSync } from 'node:child_process';
import { findFreePort } from '../addresses.mjs';

test('prints one line with the masked address and DATABASE_URL when PostgreSQL is unreachable', async () => {
	const port = await findFreePort();
	const env = { ...process.env, DATABASE_URL: `postgres://clinic:secret@127.0.0.1:${port}` };

	const { status, stderr } = spawnSync(process.execPath, ['dev/start.mjs'], {
		env,
		encoding: 'utf8',
	});

	expect(status).toBe(1);
	expect(stderr.trim().split('\n')).toEqual([
		expect.stringMatching(`postgres://clinic:\\*+@127.0.0.1:${port} .*DATABASE_URL`),
	]);
});

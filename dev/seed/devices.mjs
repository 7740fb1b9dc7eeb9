import { createSession } from '@curvalis/server/auth/sessionQueries';
import { getPastInstant } from './seedValues.mjs';

const DEVICES = [
	{ deviceName: 'iPad Air', idleDayCount: 1 },
	{ deviceName: 'Pixel 8', idleDayCount: 19 },
];

/** Signs the owner in on other devices, unless the owner already has a session. */
export async function seedDevices(pool, { users }) {
	const userId = users.owner.id;
	const { rowCount } = await pool.query('SELECT FROM sessions WHERE user_id = $1', [userId]);
	if (rowCount > 0) return;

	for (const { deviceName, idleDayCount } of DEVICES) {
		await createSession(pool, { userId, deviceName, now: getPastInstant(idleDayCount) });
	}
}

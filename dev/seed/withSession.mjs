import { createSession } from '@curvalis/server/auth/sessionQueries';
import axios from 'axios';

/** Calls `callback` with an axios instance that is signed in as `user` until it returns. */
export async function withSession({ pool, apiUrl }, user, callback) {
	const token = await createSession(pool, { userId: user.id, deviceName: 'Seed', now: new Date() });
	const headers = { Authorization: `Bearer ${token}` };
	const api = axios.create({ baseURL: apiUrl, headers, proxy: false });
	try {
		return await callback(api);
	} finally {
		await api.post('/auth/sign-out');
	}
}

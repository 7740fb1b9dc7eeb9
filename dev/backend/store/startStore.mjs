import { findUser } from '@curvalis/server/users/userQueries';
import cors from 'cors';
import express from 'express';
import { startHttpServer } from '../httpServer.mjs';
import { createAppleApi } from './createAppleApi.mjs';
import { createControlRouter } from './createControlRouter.mjs';
import { createDeviceRouter } from './createDeviceRouter.mjs';
import { createGoogleApi } from './createGoogleApi.mjs';
import { createLedger } from './createLedger.mjs';

/**
 * Starts a stand-in for both app stores. The app's fake adapter buys from it, and a server that has
 * the settings in `environment` confirms the purchases with it. `connect({ url, pool })` names the
 * server to notify. The store listens on loopback unless it is given a `host`.
 */
export async function startStore({ host, allowedOrigins = [] } = {}) {
	const ledger = createLedger();
	const apis = { apple: createAppleApi(ledger), google: createGoogleApi(ledger) };
	let apiServer = null;

	/** Returns the HTTP status of the server's response. */
	async function sendNotification(purchase) {
		const response = await fetch(`${apiServer.url}/store-notifications/${purchase.store}`, {
			method: 'POST',
			headers: { 'Content-Type': 'application/json' },
			body: JSON.stringify(await apis[purchase.store].buildNotification(purchase)),
		});
		return response.status;
	}

	async function getUserName(userId) {
		const user = await findUser(apiServer.pool, userId);
		return user?.email ?? 'Deleted account';
	}

	const app = express();
	app.use(cors({ origin: allowedOrigins }), express.json(), express.urlencoded());
	app.use(apis.apple.router, apis.google.router);
	app.use('/device', createDeviceRouter(ledger));
	app.use(createControlRouter({ ledger, getUserName, sendNotification }));
	const { url, stop } = await startHttpServer(app, { host });

	return {
		url,
		ledger,
		environment: { ...apis.apple.getEnvironment(url), ...apis.google.getEnvironment(url) },
		sendNotification,
		connect(server) {
			apiServer = server;
		},
		stop,
	};
}

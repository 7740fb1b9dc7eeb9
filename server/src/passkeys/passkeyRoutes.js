import { secondsInHour } from 'date-fns/constants';
import { Router } from 'express';
import { createRateLimit } from '../http/createRateLimit.js';
import { HttpError } from '../http/HttpError.js';
import { parsePathIds } from '../http/parsePathIds.js';
import { buildPasskeyAddedMail } from './buildPasskeyAddedMail.js';
import { ceremonySchema } from './ceremonySchema.js';
import { deletePasskey, listPasskeys } from './passkeyQueries.js';
import { finishRegistration, startRegistration } from './passkeyRegistration.js';

const MAX_REGISTRATIONS_PER_HOUR = 30;

export function createPasskeyRouter(dependencies) {
	const { pool, mailer } = dependencies;
	const registrationsPerUser = createRateLimit({
		pool,
		name: 'passkey_registrations_per_user',
		limit: MAX_REGISTRATIONS_PER_HOUR,
		windowSeconds: secondsInHour,
	});
	const router = Router();

	router.get('/passkeys', async (request, response) => {
		response.json({ passkeys: await listPasskeys(pool, request.user.id) });
	});

	router.post('/passkeys/challenge', async (request, response) => {
		await registrationsPerUser.consume(request.user.id);
		response.json({ options: await startRegistration(dependencies, request.user) });
	});

	router.post('/passkeys', async (request, response) => {
		const { challenge, credential, deviceName } = ceremonySchema.parse(request.body);
		const passkey = await finishRegistration(dependencies, {
			userId: request.user.id,
			challenge,
			credential,
			name: deviceName,
		});
		// The passkey is already stored, so an SMTP failure must not fail the request.
		await mailer
			.sendMail(buildPasskeyAddedMail(request.user))
			.catch((error) => request.log.warn({ err: error }, 'passkey notification not sent'));
		response.status(201).json({ passkey });
	});

	router.delete('/passkeys/:passkeyId', async (request, response) => {
		const { passkeyId } = parsePathIds(request);
		const isDeleted = await deletePasskey(pool, { passkeyId, userId: request.user.id });
		if (!isDeleted) throw new HttpError(404, 'not_found', `The user has no passkey ${passkeyId}`);
		response.status(204).end();
	});

	return router;
}

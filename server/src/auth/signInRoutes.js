import { codeRequestSchema, signInCodeSchema } from '@curvalis/domain/schemas/user';
import { Router } from 'express';
import { HttpError } from '../http/HttpError.js';
import { ceremonySchema } from '../passkeys/ceremonySchema.js';
import { finishAuthentication, startAuthentication } from '../passkeys/passkeyAuthentication.js';
import { findOrCreateUser, findUser } from '../users/userQueries.js';
import { buildSignInMail } from './buildSignInMail.js';
import { deviceNameSchema } from './deviceNameSchema.js';
import { createSession } from './sessionQueries.js';
import { consumeCode, issueCode } from './signInCodes.js';
import { createSignInLimits } from './signInLimits.js';

const verificationSchema = codeRequestSchema.extend({
	code: signInCodeSchema,
	deviceName: deviceNameSchema,
});

export function createSignInRouter(dependencies) {
	const { config, pool, mailer, clock } = dependencies;
	const { authSecret } = config;
	const limits = createSignInLimits({ pool });
	const router = Router();

	router.post('/auth/request', async (request, response) => {
		const { email } = codeRequestSchema.parse(request.body);
		await limits.countCodeRequest({ email, ip: request.ip });

		const code = await issueCode(pool, { email, authSecret, now: clock.now() });
		await mailer.sendMail(buildSignInMail({ email, code }));
		response.status(204).end();
	});

	router.post('/auth/verify', async (request, response) => {
		const { email, code, deviceName } = verificationSchema.parse(request.body);
		await limits.countVerification({ email, ip: request.ip });

		const now = clock.now();
		const isValid = await consumeCode(pool, { email, code, authSecret, now });
		if (!isValid) throw new HttpError(401, 'invalid_code', 'code is wrong, expired or used');

		await limits.resetEmailCounts(email);
		const user = await findOrCreateUser(pool, email);
		const token = await createSession(pool, { userId: user.id, deviceName, now });
		response.json({ token, user });
	});

	router.post('/auth/passkey/challenge', async (request, response) => {
		await limits.countRequest(request.ip);
		response.json({ options: await startAuthentication(dependencies) });
	});

	router.post('/auth/passkey/verify', async (request, response) => {
		const { challenge, credential, deviceName } = ceremonySchema.parse(request.body);
		await limits.countRequest(request.ip);

		const userId = await finishAuthentication(dependencies, { challenge, credential });
		const token = await createSession(pool, { userId, deviceName, now: clock.now() });
		response.json({ token, user: await findUser(pool, userId) });
	});

	return router;
}

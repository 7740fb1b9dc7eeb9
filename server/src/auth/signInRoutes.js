import { createNameSchema } from '@curvalis/domain/schemas/name';
import { codeRequestSchema, signInCodeSchema } from '@curvalis/domain/schemas/user';
import { Router } from 'express';
import { HttpError } from '../http/HttpError.js';
import { findOrCreateUser } from '../users/userQueries.js';
import { buildSignInMail } from './buildSignInMail.js';
import { createSession } from './sessionQueries.js';
import { consumeCode, issueCode } from './signInCodes.js';
import { createSignInLimits } from './signInLimits.js';

const MAX_DEVICE_NAME_LENGTH = 100;

const verificationSchema = codeRequestSchema.extend({
	code: signInCodeSchema,
	deviceName: createNameSchema(MAX_DEVICE_NAME_LENGTH).nullish(),
});

export function createSignInRouter({ config, pool, mailer, clock }) {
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

	return router;
}

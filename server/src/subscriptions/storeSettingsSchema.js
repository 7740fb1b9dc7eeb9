import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { appIdSchema, commaSeparatedListSchema, httpUrlSchema } from '../settingSchemas.js';
import { createDecodingSchema } from './createDecodingSchema.js';

const APPLE_CREDENTIAL_NAMES = ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_PRIVATE_KEY'];

function parseServiceAccount(text) {
	const key = JSON.parse(text);
	return {
		email: z.email().parse(key.client_email),
		tokenUrl: httpUrlSchema.parse(key.token_uri),
		privateKey: createPrivateKey(key.private_key),
	};
}

function checkAppleCredentials(settings, context) {
	const givenName = APPLE_CREDENTIAL_NAMES.find((name) => settings[name]);
	if (!givenName) return;
	for (const missingName of APPLE_CREDENTIAL_NAMES.filter((name) => !settings[name])) {
		context.addIssue({
			code: 'custom',
			path: [missingName],
			message: `is required with ${givenName}`,
		});
	}
}

/** Parses the environment into `{ apple, google }`. A store without credentials is undefined. */
export const storeSettingsSchema = z
	.object({
		APP_STORE_ISSUER_ID: z.string().optional(),
		APP_STORE_KEY_ID: z.string().optional(),
		APP_STORE_PRIVATE_KEY: createDecodingSchema(
			createPrivateKey,
			'must be the text of a .p8 file',
		).optional(),
		APP_STORE_BUNDLE_ID: appIdSchema,
		APP_STORE_API_URLS: commaSeparatedListSchema
			.pipe(z.array(httpUrlSchema))
			.default(['https://api.storekit.apple.com']),
		GOOGLE_PLAY_SERVICE_ACCOUNT: createDecodingSchema(
			parseServiceAccount,
			"must be the text of a service account's JSON key",
		).optional(),
		GOOGLE_PLAY_PACKAGE: appIdSchema,
		GOOGLE_PLAY_API_URL: httpUrlSchema.default('https://androidpublisher.googleapis.com'),
	})
	.superRefine(checkAppleCredentials)
	.transform((settings) => ({
		apple: settings.APP_STORE_PRIVATE_KEY && {
			issuerId: settings.APP_STORE_ISSUER_ID,
			keyId: settings.APP_STORE_KEY_ID,
			privateKey: settings.APP_STORE_PRIVATE_KEY,
			bundleId: settings.APP_STORE_BUNDLE_ID,
			apiUrls: settings.APP_STORE_API_URLS,
		},
		google: settings.GOOGLE_PLAY_SERVICE_ACCOUNT && {
			serviceAccount: settings.GOOGLE_PLAY_SERVICE_ACCOUNT,
			packageName: settings.GOOGLE_PLAY_PACKAGE,
			apiUrl: settings.GOOGLE_PLAY_API_URL,
		},
	}));

import { z } from 'zod';
import {
	appIdSchema,
	commaSeparatedListSchema,
	httpUrlSchema,
	requiredTextSchema,
} from './settingSchemas.js';
import { storeSettingsSchema } from './subscriptions/storeSettingsSchema.js';

const MIN_AUTH_SECRET_LENGTH = 32;

const databaseSettingsSchema = z.object({
	DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const settingsSchema = databaseSettingsSchema.extend({
	SMTP_URL: requiredTextSchema.pipe(
		z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
	),
	MAIL_FROM: requiredTextSchema.includes('@', 'must contain an e-mail address'),
	PUBLIC_URL: requiredTextSchema.pipe(httpUrlSchema),
	AUTH_SECRET: requiredTextSchema.min(
		MIN_AUTH_SECRET_LENGTH,
		`must have at least ${MIN_AUTH_SECRET_LENGTH} characters`,
	),
	PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(4000),
	RXNAV_URL: httpUrlSchema.default('https://rxnav.nlm.nih.gov/REST'),
	ALLOWED_ORIGINS: commaSeparatedListSchema.pipe(z.array(httpUrlSchema)),
	PASSKEY_RP_ID: z.hostname('must be a domain name').optional(),
	PASSKEY_IOS_APP_IDS: commaSeparatedListSchema.pipe(
		z.array(z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must list <team id>.<bundle id> values')),
	),
	PASSKEY_ANDROID_PACKAGE: appIdSchema,
	PASSKEY_ANDROID_FINGERPRINTS: commaSeparatedListSchema.pipe(
		z.array(
			z
				.string()
				.toUpperCase()
				.regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must list SHA-256 fingerprints with colons'),
		),
	),
	TRUSTED_PROXIES: commaSeparatedListSchema.pipe(
		z.array(
			z.union(
				[z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
				'must list IP addresses or CIDR ranges',
			),
		),
	),
});

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
function parseSettings(schema, environment) {
	const entries = Object.entries(environment).filter(([, value]) => value !== '');
	const result = schema.safeParse(Object.fromEntries(entries));
	if (!result.success) {
		const problems = result.error.issues.map(({ path, message }) => `${path[0]} ${message}`);
		throw new Error(`Invalid configuration: ${problems.join('; ')}`);
	}
	return result.data;
}

export function readDatabaseUrl(environment) {
	return parseSettings(databaseSettingsSchema, environment).DATABASE_URL;
}

export function readConfig(environment) {
	const settings = parseSettings(settingsSchema, environment);
	return {
		databaseUrl: settings.DATABASE_URL,
		smtpUrl: settings.SMTP_URL,
		mailFrom: settings.MAIL_FROM,
		publicUrl: new URL(settings.PUBLIC_URL).origin,
		authSecret: settings.AUTH_SECRET,
		port: settings.PORT,
		rxnavUrl: settings.RXNAV_URL,
		allowedOrigins: settings.ALLOWED_ORIGINS.map((url) => new URL(url).origin),
		trustedProxies: settings.TRUSTED_PROXIES,
		appStores: parseSettings(storeSettingsSchema, environment),
		passkeys: {
			rpId: settings.PASSKEY_RP_ID ?? new URL(settings.PUBLIC_URL).hostname,
			iosAppIds: settings.PASSKEY_IOS_APP_IDS,
			androidPackage: settings.PASSKEY_ANDROID_PACKAGE,
			androidFingerprints: settings.PASSKEY_ANDROID_FINGERPRINTS,
		},
	};
}

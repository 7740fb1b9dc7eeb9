import { readConfig, readDatabaseUrl } from '../config.js';

const ENVIRONMENT = {
	DATABASE_URL: 'postgres://curvalis:secret@database.test/curvalis',
	SMTP_URL: 'smtps://mail.test',
	MAIL_FROM: 'Curvalis <no-reply@curvalis.test>',
	PUBLIC_URL: 'https://api.curvalis.test/',
	AUTH_SECRET: 'a'.repeat(32),
};

test('applies the defaults when only the required variables are set', () => {
	expect(readConfig(ENVIRONMENT)).toMatchObject({
		port: 4000,
		rxnavUrl: 'https://rxnav.nlm.nih.gov/REST',
		allowedOrigins: [],
		trustedProxies: [],
	});
});

test('treats an empty variable as unset', () => {
	expect(readConfig({ ...ENVIRONMENT, PORT: '' }).port).toBe(4000);
});

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
	expect(() => readConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is required`);
});

test.each([
	['DATABASE_URL', 'mysql://database.test'],
	['SMTP_URL', 'mail.test'],
	['MAIL_FROM', 'Curvalis'],
	['PUBLIC_URL', 'api.curvalis.test'],
	['AUTH_SECRET', 'a'.repeat(31)],
	['PORT', '70000'],
	['ALLOWED_ORIGINS', '*'],
	['TRUSTED_PROXIES', 'true'],
	['PASSKEY_RP_ID', 'https://curvalis.test'],
	['PASSKEY_IOS_APP_IDS', 'com.curvalis.app'],
	['PASSKEY_ANDROID_FINGERPRINTS', 'AB:CD'],
])('names %s when it is %s', (name, value) => {
	expect(() => readConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test('splits a list on commas', () => {
	const config = readConfig({ ...ENVIRONMENT, TRUSTED_PROXIES: '192.0.2.0/24, ::1' });

	expect(config.trustedProxies).toEqual(['192.0.2.0/24', '::1']);
});

test('reads the database URL without the other variables', () => {
	const { DATABASE_URL } = ENVIRONMENT;

	expect(readDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
});

import { Router } from 'express';

function buildAssetLinks({ androidPackage, androidFingerprints }) {
	if (androidFingerprints.length === 0) return [];
	return [
		{
			relation: [
				'delegate_permission/common.handle_all_urls',
				'delegate_permission/common.get_login_creds',
			],
			target: {
				namespace: 'android_app',
				package_name: androidPackage,
				sha256_cert_fingerprints: androidFingerprints,
			},
		},
	];
}

/** Serves the files from which iOS and Android learn that the app may use this domain's passkeys. */
export function createWellKnownRouter({ config }) {
	const router = Router();

	router.get('/.well-known/apple-app-site-association', (_request, response) => {
		response.json({ webcredentials: { apps: config.passkeys.iosAppIds } });
	});

	router.get('/.well-known/assetlinks.json', (_request, response) => {
		response.json(buildAssetLinks(config.passkeys));
	});

	return router;
}

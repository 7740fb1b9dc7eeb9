import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 };
const EMPTY_AAGUID = Buffer.alloc(16);

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest();
const encodeBytes = (bytes) => Buffer.from(bytes).toString('base64url');

/** Returns a P-256 `publicKey` as a COSE key: type, algorithm, curve and coordinates. */
function encodePublicKey(publicKey) {
	const { x, y } = publicKey.export({ format: 'jwk' });
	const decodeCoordinate = (text) => new Uint8Array(Buffer.from(text, 'base64url'));
	return isoCBOR.encode(
		new Map([
			[1, 2],
			[3, -7],
			[-1, 1],
			[-2, decodeCoordinate(x)],
			[-3, decodeCoordinate(y)],
		]),
	);
}

/** The signature counter is always 0, as it is for a passkey that a password manager syncs. */
function buildAuthenticatorData({ rpId, flags }) {
	return Buffer.concat([hashBytes(rpId), Buffer.from([flags]), Buffer.alloc(4)]);
}

/**
 * Returns a `passkeys` service that holds one key pair. Each ceremony takes the server's options,
 * and then `{ origin, isUserVerified }` or `{ origin, attestation }` to vary the response.
 */
export function createSoftwareAuthenticator() {
	const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
	const credentialId = randomBytes(16);

	function buildCredential(binaryFields) {
		const id = encodeBytes(credentialId);
		const entries = Object.entries(binaryFields).map(([name, bytes]) => [name, encodeBytes(bytes)]);
		return { id, rawId: id, type: 'public-key', response: Object.fromEntries(entries) };
	}

	async function createCredential({ challenge, rp }, variations = {}) {
		const { origin = `https://${rp.id}`, attestation = { fmt: 'none', attStmt: new Map() } } =
			variations;
		const flags = FLAGS.userPresent | FLAGS.userVerified | FLAGS.hasCredential;
		const authData = Uint8Array.from([
			...buildAuthenticatorData({ rpId: rp.id, flags }),
			...EMPTY_AAGUID,
			...[0, credentialId.length],
			...credentialId,
			...encodePublicKey(publicKey),
		]);
		return buildCredential({
			clientDataJSON: JSON.stringify({ type: 'webauthn.create', challenge, origin }),
			attestationObject: isoCBOR.encode(new Map(Object.entries({ ...attestation, authData }))),
		});
	}

	async function getCredential({ challenge, rpId }, variations = {}) {
		const { origin = `https://${rpId}`, isUserVerified = true } = variations;
		const flags = FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0);
		const authenticatorData = buildAuthenticatorData({ rpId, flags });
		const clientDataJSON = JSON.stringify({ type: 'webauthn.get', challenge, origin });
		const signedBytes = Buffer.concat([authenticatorData, hashBytes(clientDataJSON)]);
		const signature = sign('sha256', signedBytes, privateKey);
		return buildCredential({ authenticatorData, clientDataJSON, signature });
	}

	return { isSupported: () => true, createCredential, getCredential };
}

/** Registers the key of `authenticator` for `apiUser`, and returns the server's response. */
export async function registerPasskey(apiUser, authenticator, { deviceName, ...variations } = {}) {
	const { options } = (await apiUser.post('/passkeys/challenge').expect(200)).body;
	const credential = await authenticator.createCredential(options, variations);
	return apiUser.post('/passkeys', { challenge: options.challenge, credential, deviceName });
}

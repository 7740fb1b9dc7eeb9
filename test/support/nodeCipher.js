import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

function encryptBytes(key, bytes) {
	const iv = randomBytes(IV_BYTES);
	const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
	return Buffer.concat([iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
}

function decryptBytes(key, sealedBytes) {
	const iv = sealedBytes.subarray(0, IV_BYTES);
	const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
	decipher.setAuthTag(sealedBytes.subarray(-TAG_BYTES));
	const ciphertext = sealedBytes.subarray(IV_BYTES, -TAG_BYTES);
	return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}

/** The `cipher` service on Node's crypto, with the same format as on the device. */
export const nodeCipher = {
	generateKey: async () => randomBytes(KEY_BYTES).toString('base64'),
	encrypt: async (key, text) => encryptBytes(key, Buffer.from(text)).toString('base64'),
	decrypt: async (key, sealedText) =>
		decryptBytes(key, Buffer.from(sealedText, 'base64')).toString(),
	encryptBytes: async (key, bytes) => encryptBytes(key, bytes),
	decryptBytes: async (key, sealedBytes) => decryptBytes(key, sealedBytes),
	decryptBytesToBase64: async (key, sealedBytes) =>
		decryptBytes(key, sealedBytes).toString('base64'),
};

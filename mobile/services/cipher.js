import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

const IV_BASE64_LENGTH = 16;
const TAG_BYTES = 16;

async function decryptSealedBytes(key, sealedBytes, output) {
	const nativeKey = await AESEncryptionKey.import(key, 'base64');
	return aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), nativeKey, { output });
}

/** Native AES-256-GCM. `key` is base64; sealed text is base64 of a 12-byte IV, ciphertext and tag. */
export const cipher = {
	async generateKey() {
		const key = await AESEncryptionKey.generate();
		return key.encoded('base64');
	},

	async encrypt(key, text) {
		const nativeKey = await AESEncryptionKey.import(key, 'base64');
		const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), nativeKey);
		return sealedData.combined('base64');
	},

	async decrypt(key, sealedText) {
		const nativeKey = await AESEncryptionKey.import(key, 'base64');
		// On Android `fromCombined` takes only bytes, whereas `fromParts` decodes base64 natively.
		const sealedData = AESSealedData.fromParts(
			sealedText.slice(0, IV_BASE64_LENGTH),
			sealedText.slice(IV_BASE64_LENGTH),
			TAG_BYTES,
		);
		return new TextDecoder().decode(await aesDecryptAsync(sealedData, nativeKey));
	},

	async encryptBytes(key, bytes) {
		const nativeKey = await AESEncryptionKey.import(key, 'base64');
		return (await aesEncryptAsync(bytes, nativeKey)).combined('bytes');
	},

	decryptBytes: (key, sealedBytes) => decryptSealedBytes(key, sealedBytes, 'bytes'),
	/** Encoding a large file in JavaScript would take seconds. */
	decryptBytesToBase64: (key, sealedBytes) => decryptSealedBytes(key, sealedBytes, 'base64'),
};

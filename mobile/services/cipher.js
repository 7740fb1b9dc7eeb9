import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

const IV_BASE64_LENGTH = 16;
const TAG_BYTES = 16;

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
};

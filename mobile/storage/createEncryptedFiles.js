import { createMutex } from './createMutex.js';
import { FileError } from './FileError.js';
import { StorageError } from './StorageError.js';

/** Returns a store of files, each sealed with `key`. Names are not encrypted and hold only ids. */
export function createEncryptedFiles({ fileStore, cipher, key, directory }) {
	const runExclusive = createMutex();
	const getPath = (name) => `${directory}/${name}`;
	let isClosed = false;

	async function runWrite(name, write) {
		if (isClosed) throw new StorageError(`Directory ${directory} is closed`);
		try {
			await runExclusive(() => write(getPath(name)));
		} catch (error) {
			throw new StorageError(`Write to file ${name} failed`, { cause: error });
		}
	}

	async function readFile(name, decrypt) {
		try {
			return await decrypt(key, await fileStore.readFile(getPath(name)));
		} catch (error) {
			throw new FileError('file_unreadable', `File ${name} cannot be read`, { cause: error });
		}
	}

	return {
		listNames: () => fileStore.listFileNames(directory),
		readBytes: (name) => readFile(name, cipher.decryptBytes),
		readBase64: (name) => readFile(name, cipher.decryptBytesToBase64),
		deleteFile: (name) => runWrite(name, fileStore.deleteFile),

		writeFile: (name, bytes) =>
			runWrite(name, async (path) =>
				fileStore.writeFile(path, await cipher.encryptBytes(key, bytes)),
			),

		/** Refuses further writes, and resolves once those already requested have ended. */
		close() {
			isClosed = true;
			return runExclusive(() => {});
		},
	};
}

import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { createId } from '@/services/createId';

const OWN_DIRECTORY_NAME = 'Plaintext';
/** Where the pickers, the image editor and the printer leave their output. */
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

async function deleteIfPresent(entry) {
	if (entry.exists) entry.delete();
}

/** Unencrypted files in the cache directory, named by URI. Whoever gets a URI deletes the file. */
export const temporaryFiles = {
	readFile: (uri) => new File(uri).bytes(),
	deleteFile: (uri) => deleteIfPresent(new File(uri)),

	/** Returns the last `byteCount` bytes, without reading the others. */
	async readFileEnd(uri, byteCount) {
		const handle = new File(uri).open(FileMode.ReadOnly);
		try {
			const length = Math.min(byteCount, handle.size);
			handle.offset = handle.size - length;
			return handle.readBytes(length);
		} finally {
			handle.close();
		}
	},

	/** Returns the URI of a new file called `fileName`. */
	async writeFile(fileName, bytes) {
		const file = new File(Paths.cache, OWN_DIRECTORY_NAME, createId(), fileName);
		file.create({ intermediates: true });
		file.write(bytes);
		return file.uri;
	},

	/** Never rejects: a directory that cannot be deleted must not stop a start-up or a sign-out. */
	async deleteAllFiles() {
		const names = [OWN_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES];
		await Promise.allSettled(
			names.map((name) => deleteIfPresent(new Directory(Paths.cache, name))),
		);
	},
};

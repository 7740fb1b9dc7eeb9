import { Directory, File, Paths } from 'expo-file-system';

const getFile = (path) => new File(Paths.document, path);

/** Files that outlive a restart. Paths are relative to the app's documents directory. */
export const fileStore = {
	readFile: (path) => getFile(path).bytes(),

	/** Writes under another name first, so that a kill never leaves part of a file at `path`. */
	async writeFile(path, bytes) {
		const partialFile = getFile(`${path}.partial`);
		partialFile.create({ intermediates: true, overwrite: true });
		partialFile.write(bytes);
		await partialFile.move(getFile(path), { overwrite: true });
	},

	async deleteFile(path) {
		const file = getFile(path);
		if (file.exists) file.delete();
	},

	async listFileNames(directoryPath) {
		const directory = new Directory(Paths.document, directoryPath);
		return directory.exists ? directory.list().map(({ name }) => name) : [];
	},
};

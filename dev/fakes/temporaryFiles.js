/** Browser stand-in for the cache directory. The pickers' web builds also return object URLs. */
export const temporaryFiles = {
	readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
	readFileEnd: async (uri, byteCount) => (await temporaryFiles.readFile(uri)).slice(-byteCount),
	writeFile: async (_fileName, bytes) => URL.createObjectURL(new Blob([bytes])),
	deleteFile: async (uri) => URL.revokeObjectURL(uri),
	// Object URLs end with the page.
	deleteAllFiles: async () => {},
};

const openCache = () => caches.open('fileStore');
const getUrl = (path) => `${window.location.origin}/${path}`;

/** Browser stand-in for the documents directory, kept in Cache Storage. */
export const fileStore = {
	writeFile: async (path, bytes) => (await openCache()).put(getUrl(path), new Response(bytes)),
	deleteFile: async (path) => (await openCache()).delete(getUrl(path)),

	async readFile(path) {
		const response = await (await openCache()).match(getUrl(path));
		return new Uint8Array(await response.arrayBuffer());
	},

	async listFileNames(directoryPath) {
		const prefix = getUrl(`${directoryPath}/`);
		const urls = (await (await openCache()).keys()).map(({ url }) => url);
		return urls.filter((url) => url.startsWith(prefix)).map((url) => url.slice(prefix.length));
	},
};

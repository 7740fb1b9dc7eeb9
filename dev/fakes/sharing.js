/** Browser stand-in for the share sheet. It downloads the file. */
export const sharing = {
	async shareTemporaryFile({ uri, fileName = '' }) {
		const link = document.createElement('a');
		link.href = uri;
		link.download = fileName;
		link.click();
	},

	releaseFile: (uri) => URL.revokeObjectURL(uri),

	async shareFile({ fileName, mime, bytes }) {
		const uri = URL.createObjectURL(new Blob([bytes], { type: mime }));
		await sharing.shareTemporaryFile({ uri, fileName });
		sharing.releaseFile(uri);
	},
};

/** Browser stand-in for the share sheet. It downloads the file. */
export const sharing = {
	async shareFile({ fileName, mime, bytes }) {
		const link = document.createElement('a');
		link.href = URL.createObjectURL(new Blob([bytes], { type: mime }));
		link.download = fileName;
		link.click();
		URL.revokeObjectURL(link.href);
	},
};

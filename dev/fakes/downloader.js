/** Browser stand-in for a native download. Its temporary files are object URLs. */
export const downloader = {
	async downloadFile({ url, headers, signal, onProgress }) {
		const response = await fetch(url, { headers, signal });
		const { ok, status } = response;
		if (!ok) throw Object.assign(new Error(`Response has status ${status}`), { status });
		const blob = await response.blob();
		onProgress?.(blob.size);
		return URL.createObjectURL(blob);
	},
};

import axios from 'axios';

/** Browser stand-in for expo-print. The dev process at `printerUrl` prints with Chromium. */
export function createPrinter(printerUrl) {
	return {
		async printToPdf(html) {
			const response = await axios.post(printerUrl, html, {
				headers: { 'Content-Type': 'text/html' },
				responseType: 'arraybuffer',
			});
			return new Uint8Array(response.data);
		},
	};
}

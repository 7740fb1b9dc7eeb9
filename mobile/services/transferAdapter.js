import axios, { AxiosError } from 'axios';
import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';
import { temporaryFiles } from '@/services/temporaryFiles';
import { withTemporaryFile } from '@/storage/temporaryFileAccess';

async function upload({ url, headers, signal }, { data, onUploadProgress }) {
	const { status, body } = await withTemporaryFile(temporaryFiles, new Uint8Array(data), (uri) =>
		new File(uri).upload(url, {
			httpMethod: 'PUT',
			headers,
			signal,
			onProgress: ({ bytesSent }) => onUploadProgress({ loaded: bytesSent }),
		}),
	);
	return { status, data: body };
}

async function download({ url, headers, signal }) {
	const response = await fetch(url, { headers, signal });
	return { status: response.status, data: await response.arrayBuffer() };
}

async function sendRequest(config) {
	const timeoutSignal = AbortSignal.timeout(config.timeout);
	const request = {
		url: axios.getUri(config),
		headers: { ...config.headers.toJSON(true) },
		signal: AbortSignal.any([config.signal, timeoutSignal]),
	};
	try {
		return await (config.method === 'put' ? upload(request, config) : download(request));
	} catch (error) {
		const code = timeoutSignal.aborted ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK;
		throw new AxiosError(error.message, code, config);
	}
}

/**
 * An axios adapter that sends and receives a file's bytes in native code. React Native's
 * XMLHttpRequest would convert them to base64 in JavaScript, which blocks the screen for seconds.
 */
export async function transferAdapter(config) {
	const response = { ...(await sendRequest(config)), headers: {}, config };
	if (config.validateStatus(response.status)) return response;
	const message = `Request failed with status ${response.status}`;
	throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

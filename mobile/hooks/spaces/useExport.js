import { buildFileName } from '@curvalis/domain/attachments/fileNames';
import { useEffect, useRef, useState } from 'react';
import { downloadExport } from '@/api/downloadExport';
import { useApi } from '@/hooks/useApi';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useServices } from '@/hooks/useServices';

/**
 * Downloads the export that `request` (from exportApi.js) describes. The file can be shared any
 * number of times, and is deleted when the screen closes.
 */
export function useExport(request, title) {
	const { path, trailer, mime, extension } = request;
	const api = useApi();
	const services = useServices();
	const { sharing, haptics } = services;
	const fileName = buildFileName(`${useCurrentDate()} ${title}`, extension);
	const controllerRef = useRef(null);
	const [receivedBytes, setReceivedBytes] = useState(0);
	const [uri, setUri] = useState(null);

	useEffect(() => () => controllerRef.current?.abort(), []);
	useEffect(() => (uri ? () => sharing.releaseFile(uri) : undefined), [sharing, uri]);

	const download = useAsyncAction(async () => {
		controllerRef.current = new AbortController();
		const { signal } = controllerRef.current;
		setReceivedBytes(0);
		const options = { path, trailer, fileName, signal, onProgress: setReceivedBytes };
		const downloadedUri = await downloadExport(api, services, options);
		if (signal.aborted) {
			sharing.releaseFile(downloadedUri);
			return;
		}
		setUri(downloadedUri);
		haptics.notifySuccess();
	});
	const share = useAsyncAction(() => sharing.shareTemporaryFile({ uri, mime, fileName }));
	const error = download.error ?? share.error;

	return {
		fileName,
		receivedBytes,
		isDownloading: download.isRunning,
		isReady: uri !== null,
		error: error?.code === 'canceled' ? null : error,
		startDownload: download.run,
		cancelDownload: () => controllerRef.current.abort(),
		shareFile: share.run,
	};
}

import { buildFileName } from '@curvalis/domain/attachments/fileNames';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadExport } from '@/api/downloadExport';
import { useApi } from '@/hooks/useApi';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useCurrentSpaceId } from '@/hooks/spaces/useCurrentSpaceId';
import { useLockState } from '@/hooks/account/useLockState';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/lib/toast';

function reportError(error) {
	if (error.code !== 'canceled') showErrorToast(error);
}

/** Returns the `useAsyncAction` that shares, as CSV, the events that match the query `params`. */
export function useAuditExport(params) {
	const { t } = useTranslation();
	const api = useApi();
	const services = useServices();
	const { isLocked } = useLockState();
	const path = `/spaces/${useCurrentSpaceId()}/audit-events/export`;
	const fileName = buildFileName(t('audit.export.fileName', { date: useCurrentDate() }), 'csv');
	const controllerRef = useRef(null);

	// A slow download must not open the share sheet over another screen, or over the lock.
	useEffect(() => () => controllerRef.current?.abort(), [isLocked]);

	async function shareCsv() {
		controllerRef.current = new AbortController();
		const { signal } = controllerRef.current;
		const uri = await downloadExport(api, services, { path, params, fileName, signal });
		try {
			if (signal.aborted) return;
			await services.sharing.shareTemporaryFile({ uri, fileName, mime: 'text/csv' });
		} finally {
			services.sharing.releaseFile(uri);
		}
	}

	return useAsyncAction(shareCsv, { onError: reportError });
}

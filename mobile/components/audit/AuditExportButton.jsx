import { buildFileName } from '@curvalis/domain/attachments/fileNames';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useApi } from '@/hooks/useApi';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useCurrentSpaceId } from '@/hooks/useCurrentSpaceId';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/lib/toast';

export function AuditExportButton({ parameters }) {
	const { t } = useTranslation();
	const api = useApi();
	const { sharing } = useServices();
	const spaceId = useCurrentSpaceId();
	const fileName = buildFileName(t('audit.export.fileName', { date: useCurrentDate() }), 'csv');
	const { run, isRunning } = useAsyncAction(
		async () => {
			const { data } = await api.get(`/spaces/${spaceId}/audit-events/export`, {
				params: parameters,
				responseType: 'arraybuffer',
			});
			await sharing.shareFile({ fileName, mime: 'text/csv', bytes: new Uint8Array(data) });
		},
		{ onError: showErrorToast },
	);
	if (isRunning)
		return (
			<View className="h-11 w-11 justify-center">
				<Spinner />
			</View>
		);
	return <IconButton icon="share-outline" label={t('audit.export.action')} onPress={() => run()} />;
}

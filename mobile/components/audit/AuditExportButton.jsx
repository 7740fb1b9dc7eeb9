import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useAuditExport } from '@/hooks/audit/useAuditExport';

export function AuditExportButton({ parameters }) {
	const { t } = useTranslation();
	const { run, isRunning } = useAuditExport(parameters);
	if (isRunning) {
		return (
			<View className="h-11 w-11 justify-center">
				<Spinner />
			</View>
		);
	}
	return <IconButton icon="share-outline" label={t('audit.export.action')} onPress={() => run()} />;
}

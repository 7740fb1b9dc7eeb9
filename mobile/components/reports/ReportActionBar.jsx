import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportShareCount } from '@/components/subscriptions/ReportShareCount';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useReportActions } from '@/hooks/reports/useReportActions';
import { navigateBack } from '@/lib/navigateBack';

/** Takes the options of `useReportActions`. */
export function ReportActionBar(props) {
	const { t } = useTranslation();
	const { canSave, isSaved, saving, sharing } = useReportActions(props);

	return (
		<BottomBar className="flex-col items-stretch gap-2">
			{isSaved ? (
				<Notice
					role="status"
					aria-live="polite"
					tone="success"
					title={t('reports.preview.saved')}
				/>
			) : (
				<Text variant="secondary" className="text-center">
					{t(canSave ? 'reports.preview.unsaved' : 'reports.preview.cannotSave')}
				</Text>
			)}
			<View className="flex-row gap-2.5">
				{canSave ? (
					<Button
						variant="secondary"
						label={t(isSaved ? 'common.done' : 'common.save')}
						isLoading={saving.isRunning}
						disabled={sharing.isRunning}
						onPress={() => (isSaved ? navigateBack() : saving.run())}
						className="flex-1 px-2"
					/>
				) : null}
				<Button
					icon="share-outline"
					label={t('documents.share')}
					isLoading={sharing.isRunning}
					disabled={saving.isRunning}
					onPress={() => sharing.run()}
					className="flex-1 px-2"
				/>
			</View>
			<ReportShareCount className="text-center" />
		</BottomBar>
	);
}

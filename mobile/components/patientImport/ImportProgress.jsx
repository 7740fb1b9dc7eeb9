import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollBody } from '@/components/ui/ScrollBody';

const AVATARS_BY_PHASE = {
	running: { icon: 'people-outline', tone: 'tint' },
	stopped: { icon: 'pause', tone: 'warning' },
	done: { icon: 'checkmark', tone: 'success' },
};

function getPhase({ isRunning, savedCount, totalCount }) {
	if (isRunning) return 'running';
	return savedCount === totalCount ? 'done' : 'stopped';
}

/** `importRun` is the result of `useImportRun`. */
export function ImportProgress({ importRun }) {
	const { t } = useTranslation();
	const { savedCount, totalCount, isRunning, error, stop, resume } = importRun;
	const phase = getPhase(importRun);
	const counts = { count: savedCount, total: totalCount };

	// Going back stops the import and stays, so that the user sees how many patients were saved.
	usePreventRemove(isRunning, stop);

	return (
		<>
			<ScrollBody>
				<ErrorNotice error={error} />
				<EmptyState
					{...AVATARS_BY_PHASE[phase]}
					title={t(`patientImport.progress.${phase}.title`, counts)}
					message={t(`patientImport.progress.${phase}.message`, counts)}
				>
					{phase === 'done' ? null : (
						<ProgressBar
							label={t('patientImport.progress.running.title')}
							progress={savedCount / totalCount}
							className="h-1.5 w-full rounded-full"
						/>
					)}
					{phase === 'stopped' ? (
						<Button variant="tinted" label={t('patientImport.progress.resume')} onPress={resume} />
					) : null}
				</EmptyState>
				{isRunning ? null : <SyncBanner />}
			</ScrollBody>
			<BottomBar>
				{isRunning ? (
					<Button
						variant="secondary"
						label={t('patientImport.progress.stop')}
						onPress={stop}
						className="flex-1"
					/>
				) : (
					<Button
						label={t('patientImport.progress.viewPatients')}
						onPress={() => router.dismissTo('/patients')}
						className="flex-1"
					/>
				)}
			</BottomBar>
		</>
	);
}

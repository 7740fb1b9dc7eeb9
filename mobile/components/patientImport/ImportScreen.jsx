import { useTranslation } from 'react-i18next';
import { ImportProgress } from '@/components/patientImport/ImportProgress';
import { ImportReview } from '@/components/patientImport/ImportReview';
import { ImportStart } from '@/components/patientImport/ImportStart';
import { EmptyState, ReadOnlyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useImportFile } from '@/hooks/patientImport/useImportFile';
import { useImportRun } from '@/hooks/patientImport/useImportRun';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';

function ImportSteps() {
	const { selection, pickFile, isPicking, pickError } = useImportFile();
	const importRun = useImportRun();

	if (importRun.totalCount > 0) return <ImportProgress importRun={importRun} />;
	return (
		<>
			<ErrorNotice error={pickError} className="mx-4 mt-3" />
			{selection?.table ? (
				<ImportReview
					key={selection.file.uri}
					{...selection}
					onPickFile={pickFile}
					onConfirm={importRun.start}
				/>
			) : (
				<ImportStart refusal={selection} isPicking={isPicking} onPickFile={pickFile} />
			)}
		</>
	);
}

export function ImportScreen() {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const arePatientsLoaded = useIsLoaded('patient');

	function renderContent() {
		if (!canEdit('identity')) {
			return (
				<ReadOnlyState
					title={t('patients.form.readOnlyTitle')}
					message={t('common.readOnlyMessage')}
				/>
			);
		}
		if (!arePatientsLoaded) {
			return (
				<EmptyState
					icon="sync-outline"
					title={t('patientImport.waiting.title')}
					message={t('patientImport.waiting.message')}
				/>
			);
		}
		return <ImportSteps />;
	}

	return (
		<Screen>
			<ScreenHeader title={t('patientImport.title')} />
			{renderContent()}
		</Screen>
	);
}

import { getComparedVersion } from '@curvalis/domain/conflicts/listConflictVersions';
import { useTranslation } from 'react-i18next';
import { NoConflictSheet } from '@/components/conflicts/NoConflictSheet';
import { VersionCard } from '@/components/conflicts/VersionCard';
import { FieldList } from '@/components/records/FieldList';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConflictResolution } from '@/hooks/sync/useConflictResolution';
import { useFieldRows } from '@/hooks/records/useFieldRows';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { useRecordTitle } from '@/hooks/records/useRecordTitle';
import { useServices } from '@/hooks/useServices';
import { getFieldLabel } from '@/lib/records/fieldRows';
import { navigateBack } from '@/lib/navigateBack';
import { showSuccessToast } from '@/lib/toast';

/**
 * Shows the current value of a field and those it replaced. With edit rights, the user picks one.
 */
export function VersionChoiceSheet({ conflict }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const { entity, field, patientId } = conflict;
	const { record, versions, canResolve, resolveConflicts } = useConflictResolution(conflict);
	const patientLabel = usePatientLabel(patientId);
	const recordTitle = useRecordTitle(entity, record);
	const getFieldRows = useFieldRows();

	const choice = useAsyncAction(async (version) => {
		await resolveConflicts(version.values);
		navigateBack();
		haptics.notifySuccess();
		showSuccessToast(t('conflicts.resolved'));
	});

	function renderVersion(version) {
		return (
			<VersionCard
				key={version.key}
				version={version}
				ownTitle={t('conflicts.choice.ownTitle')}
				actionLabel={t(version.isCurrent ? 'conflicts.choice.keep' : 'conflicts.choice.restore')}
				onAction={canResolve ? choice.run : undefined}
			>
				<FieldList
					rows={getFieldRows(entity, version.values, record)}
					comparedRows={getFieldRows(entity, getComparedVersion(versions, version).values, record)}
					hidesEqualRows={field === 'answers'}
				/>
			</VersionCard>
		);
	}

	if (versions.length === 0) return <NoConflictSheet />;
	return (
		<Sheet
			title={getFieldLabel(field)}
			subtitle={patientLabel}
			isSaving={choice.isRunning}
			error={choice.error}
		>
			<ScrollBody className="pt-1">
				<Notice
					tone="warning"
					icon="git-merge-outline"
					title={recordTitle}
					message={t(canResolve ? 'conflicts.choice.message' : 'conflicts.choice.readOnlyMessage')}
				/>
				<Section title={t('conflicts.choice.current')}>{renderVersion(versions.at(-1))}</Section>
				<Section title={t('conflicts.choice.replaced')}>
					{versions.slice(0, -1).map(renderVersion)}
				</Section>
			</ScrollBody>
		</Sheet>
	);
}

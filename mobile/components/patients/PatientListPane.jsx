import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PatientList } from '@/components/patients/PatientList';
import { TabHeader } from '@/components/navigation/TabHeader';
import { ReadOnlySpaceNotice } from '@/components/subscriptions/ReadOnlySpaceNotice';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRefresh } from '@/hooks/records/useRefresh';
import { useSpaceRecords } from '@/hooks/records/useSpaceRecords';

function openNewPatientForm() {
	router.navigate('/patient-form');
}

function NoPatients({ canAddPatient }) {
	const { t } = useTranslation();
	const isLoaded = useIsLoaded('patient');
	const refreshProps = useRefresh();
	return (
		<ScrollBody {...refreshProps}>
			{isLoaded ? (
				<EmptyState
					icon="people-outline"
					title={t(canAddPatient ? 'patients.empty.title' : 'patients.empty.readOnlyTitle')}
					message={t(canAddPatient ? 'patients.empty.message' : 'patients.empty.readOnlyMessage')}
					actionLabel={t('patients.add')}
					onAction={canAddPatient ? openNewPatientForm : undefined}
				>
					{canAddPatient ? (
						<Button
							variant="plain"
							label={t('patientImport.fromFile')}
							onPress={() => router.navigate('/import-patients')}
						/>
					) : null}
				</EmptyState>
			) : (
				<SkeletonList rowCount={8} />
			)}
		</ScrollBody>
	);
}

/** The space's patients, with the row of `selectedId` marked. */
export function PatientListPane({ selectedId, onSelect }) {
	const { t } = useTranslation();
	const hasPatients = useSpaceRecords('patient').length > 0;
	const canAddPatient = usePermissions().canEdit('identity');
	return (
		<Screen>
			<TabHeader title={t('patients.title')} />
			<SyncBanner className="mx-4 mt-1.5" />
			<ReadOnlySpaceNotice className="mx-4 mt-1.5" />
			{hasPatients ? (
				<PatientList selectedId={selectedId} onSelect={onSelect} />
			) : (
				<NoPatients canAddPatient={canAddPatient} />
			)}
			{hasPatients && canAddPatient ? (
				<AddButton label={t('patients.add')} onPress={openNewPatientForm} />
			) : null}
		</Screen>
	);
}

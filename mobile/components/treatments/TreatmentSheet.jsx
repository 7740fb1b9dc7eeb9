import { useTranslation } from 'react-i18next';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { TreatmentDetails } from '@/components/treatments/TreatmentDetails';
import { TreatmentForm } from '@/components/treatments/TreatmentForm';
import { EmptyState, NotSharedState, ReadOnlyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';

/**
 * The editor of the treatment `treatmentId` or of a new one, or whatever the member may see
 * instead.
 */
export function TreatmentSheet({ patientId, treatmentId }) {
	const { t } = useTranslation();
	const { canView, canEdit } = usePermissions();
	const isLoaded = useIsLoaded('treatment');
	const patient = useRecord('patient', patientId);
	const patientLabel = usePatientLabel(patientId);
	const treatment = usePatientRecords('treatment', patientId).find(({ id }) => id === treatmentId);
	// After treatments are granted, a patient lacks `allergies` until the pull replaces the record.
	const canCheckAllergies = patient?.allergies !== undefined;

	if (canEdit('treatments') && canCheckAllergies && (treatment || !treatmentId)) {
		return <TreatmentForm key={treatmentId ?? patientId} patient={patient} treatment={treatment} />;
	}

	function renderUnavailableState() {
		if (!canView('treatments')) return <NotSharedState />;
		if (!isLoaded || !canCheckAllergies) return <SkeletonList rowCount={3} />;
		return treatmentId ? (
			<EmptyState
				icon="medkit-outline"
				tone="neutral"
				title={t('treatments.details.notFoundTitle')}
				message={t('treatments.details.notFoundMessage')}
			/>
		) : (
			<ReadOnlyState
				title={t('treatments.details.cannotAdd')}
				message={t('treatments.details.readOnly')}
			/>
		);
	}

	function renderBody() {
		if (!patient) return <MissingPatient />;
		if (treatment && canCheckAllergies && canView('treatments')) {
			return <TreatmentDetails patient={patient} treatment={treatment} />;
		}
		return <ScrollBody>{renderUnavailableState()}</ScrollBody>;
	}

	return (
		<Sheet title={t('fields.entities.treatment')} subtitle={patientLabel}>
			{renderBody()}
		</Sheet>
	);
}

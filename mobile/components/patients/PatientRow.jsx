import { isPatientStub } from '@curvalis/domain/patients/patientStub';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PatientAvatar } from '@/components/patients/PatientAvatar';
import { PatientBadges } from '@/components/patients/PatientBadges';
import { ListRow } from '@/components/ui/ListRow';
import { formatAge, formatLastConsultation, formatPatientName } from '@/lib/patients/formatPatient';

/**
 * `lastConsultationDate` is null without a consultation, and undefined if hidden or still loading.
 */
export const PatientRow = memo(function PatientRow({
	patient,
	priority,
	needsReview,
	lastConsultationDate,
	currentDate,
	isSelected,
	onSelect,
}) {
	const { t } = useTranslation();
	const details = [
		!isPatientStub(patient) && formatAge(patient.birthDate, currentDate),
		lastConsultationDate !== undefined && formatLastConsultation(lastConsultationDate, currentDate),
	].filter(Boolean);

	return (
		<ListRow
			title={formatPatientName(patient)}
			maxTitleLineCount={3}
			subtitle={details.join(' · ') || t('patients.identityHidden')}
			leading={<PatientAvatar patient={patient} isFilled={isSelected} />}
			trailing={<PatientBadges priority={priority} needsReview={needsReview} />}
			isSelected={isSelected}
			hasChevron={false}
			onPress={() => onSelect(patient.id)}
		/>
	);
});

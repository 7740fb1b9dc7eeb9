import { parseDrug } from '@curvalis/domain/allergies/parseDrug';
import { getAllergyStatus } from '@curvalis/domain/patients/patientAllergies';
import { reviewTreatment } from '@curvalis/domain/treatments/treatmentWarnings';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import {
	formatAcknowledgement,
	formatWarningReasons,
	formatWarningTitle,
} from '@/lib/treatments/formatAllergyWarning';

function WarningNotice({ review: { warnings, mustAcknowledge }, treatment }) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	const canSave = usePermissions().canEdit('treatments');
	const reasons = formatWarningReasons(warnings);
	return (
		<Notice
			role="alert"
			aria-live="polite"
			tone="destructive"
			title={formatWarningTitle(warnings)}
			message={
				mustAcknowledge && canSave ? `${reasons} ${t('treatments.warning.willConfirm')}` : reasons
			}
		>
			{warnings.every(({ isAcknowledged }) => isAcknowledged) ? (
				<Text className="text-sm font-medium">
					{formatAcknowledgement(treatment, getMemberName)}
				</Text>
			) : null}
		</Notice>
	);
}

/**
 * The result of the allergy check of `drug` (`{ drugName, ingredients }`), and how far it can be
 * trusted. `treatment` is the saved record, if any. While `isNameIncomplete`, only a warning shows.
 */
export function AllergyCheck({ patient, treatment, drug, isNameIncomplete, hasLookupFailed }) {
	const { t } = useTranslation();
	const currentDate = useCurrentDate();
	const status = getAllergyStatus(patient);
	if (status === 'noneKnown')
		return <Notice tone="success" title={t('patients.allergies.noneKnown')} />;
	if (status === 'notRecorded') {
		return (
			<Notice
				tone="warning"
				icon="help-circle"
				title={t('treatments.check.notRecordedTitle')}
				message={t('treatments.check.notRecordedMessage')}
			/>
		);
	}

	const { allergies } = patient;
	const values = { ...treatment, ...drug };
	const review = reviewTreatment({ values, previous: treatment, allergies, currentDate });
	const textValues = { allergies: allergies.join(', ') };
	const hasWarning = review.warnings.length > 0;

	function renderCoverage() {
		const isChecked = drug.drugName !== '' && !isNameIncomplete;
		if (isChecked && !parseDrug(drug.drugName, drug.ingredients).isRecognized) {
			return (
				<Notice
					tone="warning"
					title={t('treatments.check.unrecognizedTitle')}
					message={t('treatments.check.unrecognizedMessage', textValues)}
				/>
			);
		}
		if (hasLookupFailed) {
			return (
				<Notice
					tone="warning"
					title={t('treatments.check.lookupFailedTitle')}
					message={t('treatments.check.lookupFailedMessage', textValues)}
				/>
			);
		}
		if (hasWarning) return null;
		return (
			<Notice
				tone="neutral"
				title={t(isChecked ? 'treatments.check.noMatch' : 'treatments.check.pending', textValues)}
			/>
		);
	}

	return (
		<>
			{hasWarning ? <WarningNotice review={review} treatment={treatment} /> : null}
			{renderCoverage()}
		</>
	);
}

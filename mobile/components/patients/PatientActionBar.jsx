import { useTranslation } from 'react-i18next';
import { BAR_ACTIONS } from '@/components/patients/patientActions';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { MenuButton } from '@/components/ui/MenuButton';
import { usePatientActions } from '@/hooks/patients/usePatientActions';
import { formatPatientLabel } from '@/lib/patients/formatPatient';

/** Renders nothing for a member who may add nothing to the record. */
export function PatientActionBar({ patient }) {
	const { t } = useTranslation();
	const [primaryAction, ...otherActions] = usePatientActions(BAR_ACTIONS, patient.id);
	if (!primaryAction) return null;
	return (
		<BottomBar>
			<Button label={primaryAction.label} onPress={primaryAction.onPress} className="flex-1" />
			<MenuButton
				icon="add"
				label={t('patients.record.addToRecord')}
				title={formatPatientLabel(patient)}
				actions={otherActions}
				className="h-12 w-12 rounded-xl bg-card"
			/>
		</BottomBar>
	);
}

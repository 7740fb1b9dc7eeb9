import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { PatientPicker } from '@/components/patients/PatientPicker';
import { Sheet } from '@/components/ui/Sheet';

/** Replaces a form while its patient is chosen. Close, a swipe and Android back call `onCancel`. */
export function PatientStep({ subtitle, onSelect, onCancel }) {
	const { t } = useTranslation();
	usePreventRemove(true, onCancel);
	return (
		<Sheet title={t('patients.picker.title')} subtitle={subtitle} onClose={onCancel}>
			<PatientPicker onSelect={onSelect} />
		</Sheet>
	);
}

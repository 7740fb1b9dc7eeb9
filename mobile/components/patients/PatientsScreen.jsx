import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PatientListPane } from '@/components/patients/PatientListPane';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SplitView } from '@/components/ui/SplitView';

function openPatient(patientId) {
	Keyboard.dismiss();
	router.navigate(`/patient/${patientId}`);
}

export function PatientsScreen() {
	const { t } = useTranslation();
	return (
		<SplitView mainPane="sidebar" sidebar={<PatientListPane onSelect={openPatient} />}>
			<Screen>
				<ScrollBody className="justify-center">
					<EmptyState
						icon="folder-open-outline"
						title={t('patients.noSelection.title')}
						message={t('patients.noSelection.message')}
					/>
				</ScrollBody>
			</Screen>
		</SplitView>
	);
}

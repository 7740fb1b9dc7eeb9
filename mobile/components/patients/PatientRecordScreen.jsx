import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { TabBar } from '@/components/navigation/TabBar';
import { PatientListPane } from '@/components/patients/PatientListPane';
import { PatientRecord } from '@/components/patients/PatientRecord';
import { SplitView } from '@/components/ui/SplitView';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';

function switchPatient(patientId) {
	Keyboard.dismiss();
	router.setParams({ patientId, tab: undefined, series: undefined });
}

/** A record, beside the patient list in a wide window. Its route is the same at every width. */
export function PatientRecordScreen({ patientId }) {
	const { isWide } = useWindowLayout();
	return (
		<>
			<SplitView sidebar={<PatientListPane selectedId={patientId} onSelect={switchPatient} />}>
				{/* The key discards all component state, so nothing of one patient shows under another. */}
				<PatientRecord key={patientId} patientId={patientId} />
			</SplitView>
			{isWide ? (
				<TabBar selectedName="patients" onSelect={(name) => router.dismissTo(`/${name}`)} />
			) : null}
		</>
	);
}

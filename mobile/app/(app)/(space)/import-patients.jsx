import { ImportScreen } from '@/components/patientImport/ImportScreen';

export default function ImportPatientsRoute() {
	return <ImportScreen />;
}

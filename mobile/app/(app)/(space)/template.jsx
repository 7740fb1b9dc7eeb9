import { useLocalSearchParams } from 'expo-router';
import { TemplateScreen } from '@/components/templates/TemplateScreen';

export default function TemplateRoute() {
	const { familyId } = useLocalSearchParams();
	return <TemplateScreen familyId={familyId} />;
}

import { useLocalSearchParams } from 'expo-router';
import { TemplateFormSheet } from '@/components/templateForm/TemplateFormSheet';

export default function TemplateFormRoute() {
	const { templateId, sourceId, draftKey } = useLocalSearchParams();
	return <TemplateFormSheet templateId={templateId} sourceId={sourceId} draftKey={draftKey} />;
}

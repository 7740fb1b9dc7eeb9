import { TemplatesScreen } from '@/components/templates/TemplatesScreen';

export default function TemplatesRoute() {
	return <TemplatesScreen />;
}

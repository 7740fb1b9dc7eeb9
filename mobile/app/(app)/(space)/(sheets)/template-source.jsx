import { TemplateSourceSheet } from '@/components/templates/TemplateSourceSheet';

export default function TemplateSourceRoute() {
	return <TemplateSourceSheet />;
}

import { useTranslation } from 'react-i18next';
import { TemplateForm } from '@/components/templateForm/TemplateForm';
import { MissingTemplate } from '@/components/templates/MissingTemplate';
import { ReadOnlyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useTemplate } from '@/hooks/scores/useTemplate';

/** Opens TemplateForm once its templates are loaded and the member may use it. */
export function TemplateFormSheet({ templateId, sourceId, draftKey }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const baseTemplate = useRecord('template', templateId);
	const sourceTemplate = useTemplate(sourceId);

	if (!canEdit('evaluations')) {
		return (
			<Sheet title={t('fields.entities.template')}>
				<ReadOnlyState title={t('templates.readOnly')} message={t('common.readOnlyMessage')} />
			</Sheet>
		);
	}
	if ((templateId && !baseTemplate) || (sourceId && !sourceTemplate)) {
		return (
			<Sheet title={t('fields.entities.template')}>
				<MissingTemplate />
			</Sheet>
		);
	}
	return (
		<TemplateForm
			key={[templateId, sourceId, draftKey].join('/')}
			baseTemplate={baseTemplate}
			sourceTemplate={sourceTemplate}
			draftKey={draftKey}
		/>
	);
}

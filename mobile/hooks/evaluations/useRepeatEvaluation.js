import { listCurrentTemplates } from '@curvalis/domain/catalogue/customTemplates';
import { getSiteLabel } from '@curvalis/domain/evaluations/site';
import { router } from 'expo-router';
import { useCustomTemplates } from '@/hooks/scores/useCustomTemplates';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useTemplate } from '@/hooks/scores/useTemplate';

function useCurrentTemplateVersion(templateId) {
	const template = useTemplate(templateId);
	const customTemplates = useCustomTemplates();
	if (!template?.familyId) return template;
	return listCurrentTemplates(customTemplates).find(
		({ familyId }) => familyId === template.familyId,
	);
}

/**
 * Returns a function that opens the current version of an evaluation's score for the same patient,
 * side and site. Returns null without edit rights, or if the score is archived or missing.
 */
export function useRepeatEvaluation(evaluation) {
	const { patientId, templateId, templateVersion, side } = evaluation;
	const { canEdit } = usePermissions();
	const template = useCurrentTemplateVersion(templateId);
	const site = getSiteLabel(evaluation, useTemplate(templateId, templateVersion));

	function repeatEvaluation() {
		router.push({
			pathname: '/evaluation-form',
			params: { patientId, templateId: template.id, ...(side && { side }), ...(site && { site }) },
		});
	}

	return template && canEdit('evaluations') ? repeatEvaluation : null;
}

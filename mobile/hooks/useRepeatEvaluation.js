import { router } from 'expo-router';
import { usePermissions } from '@/hooks/usePermissions';

/** Returns a function that opens a new evaluation of the same score and side, or null without edit rights. */
export function useRepeatEvaluation({ patientId, templateId, side }) {
	const { canEdit } = usePermissions();

	function repeatEvaluation() {
		router.push({
			pathname: '/evaluation-form',
			params: { patientId, templateId, ...(side && { side }) },
		});
	}

	return canEdit('evaluations') ? repeatEvaluation : null;
}

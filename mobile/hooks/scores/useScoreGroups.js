import { getFamilyId } from '@curvalis/domain/catalogue/customTemplates';
import { groupTemplates } from '@curvalis/domain/catalogue/groupTemplates';
import { buildSearchIndex, searchTemplates } from '@curvalis/domain/catalogue/searchTemplates';
import { useMemo } from 'react';
import { useEvaluationGroups } from '@/hooks/evaluations/useEvaluationGroups';
import { useScorePreferences } from '@/hooks/scores/useScorePreferences';
import { useSession } from '@/hooks/account/useSession';
import { useTemplates } from '@/hooks/scores/useTemplates';

function listFamilyIds(evaluationGroups) {
	const templates = evaluationGroups.map(({ template }) => template).filter(Boolean);
	return [...new Set(templates.map(getFamilyId))];
}

/**
 * Returns the groups of `groupTemplates`. A `query` searches every score, whatever the `filter`.
 */
export function useScoreGroups({ query, filter, patientId }) {
	const templates = useTemplates();
	const profession = useSession().user?.profession;
	const evaluationGroups = useEvaluationGroups(patientId);
	const { favouriteIds, recentIds } = useScorePreferences();
	const searchIndex = useMemo(() => buildSearchIndex(templates), [templates]);

	return useMemo(() => {
		if (query) return [{ key: 'matches', templates: searchTemplates(searchIndex, query) }];
		return groupTemplates(templates, {
			filter,
			profession,
			favouriteIds,
			recentIds,
			patientScoreIds: listFamilyIds(evaluationGroups),
		});
	}, [
		query,
		searchIndex,
		templates,
		filter,
		profession,
		favouriteIds,
		recentIds,
		evaluationGroups,
	]);
}

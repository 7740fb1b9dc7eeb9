import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchDrugIngredients } from '@/api/drugsApi';
import { useApi } from '@/hooks/useApi';

/**
 * Looks up the ingredients of `drug` (`{ rxcui, ingredients }`) unless it has them. They are keyed
 * by `rxcui`, so a late response never reaches another drug. `loadIngredients(drug)` waits for the
 * lookup, and resolves with no ingredients if it fails.
 */
export function useDrugIngredients(drug) {
	const api = useApi();
	const queryClient = useQueryClient();

	function getQueryOptions({ rxcui, ingredients }) {
		return {
			queryKey: ['drugIngredients', rxcui],
			queryFn: () => fetchDrugIngredients(api, rxcui),
			enabled: rxcui !== null && ingredients.length === 0,
			staleTime: Infinity,
		};
	}

	async function loadIngredients(savedDrug) {
		const options = getQueryOptions(savedDrug);
		if (!options.enabled) return savedDrug.ingredients;
		await queryClient.prefetchQuery(options);
		return queryClient.getQueryData(options.queryKey) ?? [];
	}

	const query = useQuery(getQueryOptions(drug));
	return { ingredients: query.data ?? drug.ingredients, isError: query.isError, loadIngredients };
}

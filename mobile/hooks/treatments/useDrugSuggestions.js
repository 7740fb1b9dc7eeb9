import { drugSearchTextSchema } from '@curvalis/domain/schemas/treatment';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { fetchDrugSuggestions } from '@/api/drugsApi';
import { useApi } from '@/hooks/useApi';

const DEBOUNCE_MS = 250;

const isSearchable = (text) => drugSearchTextSchema.safeParse(text).success;

/** Looks up `text` as it is typed. The last suggestions stay while the next ones load. */
export function useDrugSuggestions(text) {
	const api = useApi();
	const [searchText] = useDebounce(text, DEBOUNCE_MS);
	const query = useQuery({
		queryKey: ['drugSuggestions', searchText],
		queryFn: () => (isSearchable(searchText) ? fetchDrugSuggestions(api, searchText) : []),
		placeholderData: keepPreviousData,
		staleTime: Infinity,
	});
	if (!isSearchable(text)) return { suggestions: [], isLoading: false, isError: false };
	return {
		suggestions: query.data ?? [],
		isLoading: query.isFetching || searchText !== text,
		isError: query.isError,
		retry: () => query.refetch(),
	};
}

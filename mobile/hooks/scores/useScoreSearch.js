import { rankSpecialties } from '@curvalis/domain/catalogue/specialties';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/account/useSession';
import { formatSpecialty } from '@/lib/templates/formatTemplate';

const FILTERS = ['all', 'recommended', 'favourites'];

/** Returns the search text and filter of a ScoreCatalogue, their setters, and `filterOptions`. */
export function useScoreSearch() {
	const { t } = useTranslation();
	const { user } = useSession();
	const [searchText, setSearchText] = useState('');
	const [filter, setFilter] = useState('all');
	const filterOptions = [
		...FILTERS.map((value) => ({ value, label: t(`scores.filters.${value}`) })),
		...rankSpecialties(user?.profession).map((value) => ({
			value,
			label: formatSpecialty(value),
		})),
	];

	// A search covers every score, so it would override the filter.
	function selectFilter(value) {
		setSearchText('');
		setFilter(value);
	}

	return { searchText, setSearchText, filter, selectFilter, filterOptions };
}

import { getFamilyId } from '@curvalis/domain/catalogue/customTemplates';
import { rankSpecialties } from '@curvalis/domain/catalogue/specialties';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ScoreList } from '@/components/scores/ScoreList';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchInput } from '@/components/ui/SearchInput';
import { useScoreGroups } from '@/hooks/useScoreGroups';
import { useScorePreferences } from '@/hooks/useScorePreferences';
import { useSession } from '@/hooks/useSession';

const FILTERS = ['all', 'recommended', 'favourites'];

function ScoreFilters({ value, onChange }) {
	const { t } = useTranslation();
	const { user } = useSession();
	const options = [
		...FILTERS.map((filter) => ({ value: filter, label: t(`scores.filters.${filter}`) })),
		...rankSpecialties(user?.profession).map((specialty) => ({
			value: specialty,
			label: t(`scores.specialties.${specialty}`),
		})),
	];
	return (
		<ChipGroup
			isScrollable
			label={t('scores.filters.label')}
			options={options}
			value={value}
			onChange={onChange}
		/>
	);
}

function NoScores({ query, onShowAll }) {
	const { t } = useTranslation();
	const state = query ? 'noMatch' : 'noFavourites';
	return (
		<EmptyState
			icon={query ? 'search-outline' : 'star-outline'}
			title={t(`scores.${state}.title`, { query })}
			message={t(`scores.${state}.message`)}
			actionLabel={t('scores.showAll')}
			onAction={onShowAll}
		/>
	);
}

/** Search, filters and the list of scores. With `patientId`, that patient's scores come first. */
export function ScoreCatalogue({ patientId, bottomInset = 0, onSelect }) {
	const { t } = useTranslation();
	const { addRecent } = useScorePreferences();
	const [searchText, setSearchText] = useState('');
	const [filter, setFilter] = useState('all');
	const query = searchText.trim();
	const groups = useScoreGroups({ query, filter, patientId });

	function selectTemplate(template) {
		Keyboard.dismiss();
		addRecent(getFamilyId(template));
		onSelect(template);
	}

	function showAllScores() {
		setSearchText('');
		setFilter('all');
	}

	return (
		<>
			<View className="gap-1.5 px-4 pb-1 pt-2.5">
				<SearchInput placeholder={t('scores.search')} value={searchText} onChange={setSearchText} />
				{query ? null : <ScoreFilters value={filter} onChange={setFilter} />}
			</View>
			<ScoreList
				groups={groups}
				scrollResetKey={query || filter}
				bottomInset={bottomInset}
				emptyState={<NoScores query={query} onShowAll={showAllScores} />}
				onSelect={selectTemplate}
			/>
		</>
	);
}

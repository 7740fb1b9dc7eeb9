import { getFamilyId } from '@curvalis/domain/catalogue/customTemplates';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ScoreList } from '@/components/scores/ScoreList';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchInput } from '@/components/ui/SearchInput';
import { useScoreGroups } from '@/hooks/scores/useScoreGroups';
import { useScorePreferences } from '@/hooks/scores/useScorePreferences';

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

/**
 * The scores for `search` (`useScoreSearch`). With `patientId`, that patient's scores come first.
 */
export function ScoreCatalogue({
	search,
	showsFilters = true,
	patientId,
	bottomInset = 0,
	onSelect,
}) {
	const { t } = useTranslation();
	const { addRecent } = useScorePreferences();
	const { searchText, setSearchText, filter, selectFilter, filterOptions } = search;
	const query = searchText.trim();
	const groups = useScoreGroups({ query, filter, patientId });

	function selectTemplate(template) {
		Keyboard.dismiss();
		addRecent(getFamilyId(template));
		onSelect(template);
	}

	return (
		<>
			<View className="gap-1.5 px-4 pb-1 pt-2.5">
				<SearchInput placeholder={t('scores.search')} value={searchText} onChange={setSearchText} />
				{showsFilters && !query ? (
					<ChipGroup
						isScrollable
						label={t('scores.filters.label')}
						options={filterOptions}
						value={filter}
						onChange={selectFilter}
					/>
				) : null}
			</View>
			<ScoreList
				groups={groups}
				scrollResetKey={query || filter}
				bottomInset={bottomInset}
				emptyState={<NoScores query={query} onShowAll={() => selectFilter('all')} />}
				onSelect={selectTemplate}
			/>
		</>
	);
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PaneHeader } from '@/components/navigation/PaneHeader';
import { TabHeader } from '@/components/navigation/TabHeader';
import { ScoreCatalogue } from '@/components/scores/ScoreCatalogue';
import { GroupedCard } from '@/components/ui/Card';
import { RadioRow } from '@/components/ui/RadioRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SplitView } from '@/components/ui/SplitView';
import { useScoreSearch } from '@/hooks/scores/useScoreSearch';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';

function openEvaluationForm(template) {
	router.navigate({ pathname: '/evaluation-form', params: { templateId: template.id } });
}

function FilterSidebar({ search: { filter, selectFilter, filterOptions } }) {
	const { t } = useTranslation();
	return (
		<Screen>
			<TabHeader title={t('navigation.tabs.scores')} />
			<ScrollBody className="pt-2.5">
				<GroupedCard role="radiogroup" aria-label={t('scores.filters.label')}>
					{filterOptions.map(({ value, label }) => (
						<RadioRow
							key={value}
							title={label}
							isSelected={value === filter}
							onPress={() => selectFilter(value)}
						/>
					))}
				</GroupedCard>
			</ScrollBody>
		</Screen>
	);
}

export function ScoresScreen() {
	const { t } = useTranslation();
	const { isWide } = useWindowLayout();
	const search = useScoreSearch();
	return (
		<SplitView sidebar={<FilterSidebar search={search} />}>
			<Screen>
				{isWide ? (
					<PaneHeader title={t('scores.pickerTitle')} />
				) : (
					<TabHeader title={t('navigation.tabs.scores')} />
				)}
				<ScoreCatalogue search={search} showsFilters={!isWide} onSelect={openEvaluationForm} />
			</Screen>
		</SplitView>
	);
}

import { useTranslation } from 'react-i18next';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

/** The result of `useDrugSuggestions`. Nothing is selected until the user presses a row. */
export function DrugSuggestions({ lookup, onSelect, onDismiss }) {
	const { t } = useTranslation();
	if (lookup.isError) {
		return (
			<Notice
				tone="neutral"
				icon="cloud-offline-outline"
				title={t('treatments.lookup.failedTitle')}
				message={t('treatments.lookup.failedMessage')}
				onPress={lookup.retry}
			/>
		);
	}
	if (lookup.suggestions.length === 0) return null;

	return (
		<>
			<GroupedCard>
				{lookup.suggestions.map((suggestion) => (
					<ListRow
						key={suggestion.rxcui ?? suggestion.name}
						icon={suggestion.rxcui ? 'medkit-outline' : 'search'}
						title={suggestion.name}
						hasChevron={!suggestion.rxcui}
						onPress={() => onSelect(suggestion)}
					/>
				))}
				<ListRow
					icon="checkmark"
					tone="tint"
					title={t('treatments.lookup.keepText')}
					onPress={onDismiss}
				/>
			</GroupedCard>
			<Text variant="secondary" className="px-0.5 text-xs">
				{t('treatments.lookup.credit')}
			</Text>
		</>
	);
}

import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FavouriteButton } from '@/components/scores/FavouriteButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { openScoreAbout } from '@/lib/evaluations/evaluationNavigation';

export function ScoreRow({ template, onSelect }) {
	const { t } = useTranslation();
	const { title, abbreviation = title, items } = template;
	return (
		<View className="flex-row items-center pr-1">
			<Pressable
				role="button"
				onPress={() => onSelect(template)}
				className="min-h-14 flex-1 justify-center py-2.5 pl-3.5 active:opacity-60"
			>
				<Text variant="rowTitle">{abbreviation}</Text>
				<Text variant="secondary">
					{abbreviation === title ? t('scores.itemCount', { count: items.length }) : title}
				</Text>
			</Pressable>
			<FavouriteButton template={template} />
			<IconButton
				icon="information-circle-outline"
				size={22}
				label={t('scores.about.open', { title })}
				onPress={() => openScoreAbout(template)}
			/>
		</View>
	);
}

import { getFamilyId } from '@curvalis/domain/catalogue/customTemplates';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useScorePreferences } from '@/hooks/scores/useScorePreferences';
import { useServices } from '@/hooks/useServices';

export function FavouriteButton({ template }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const { favouriteIds, toggleFavourite } = useScorePreferences();
	const familyId = getFamilyId(template);
	const isFavourite = favouriteIds.includes(familyId);

	function handlePress() {
		haptics.notifySelection();
		toggleFavourite(familyId);
	}

	return (
		<IconButton
			icon={isFavourite ? 'star' : 'star-outline'}
			size={20}
			color={isFavourite ? 'tint' : 'muted-foreground'}
			label={t(isFavourite ? 'scores.removeFavourite' : 'scores.addFavourite', {
				title: template.title,
			})}
			onPress={handlePress}
		/>
	);
}

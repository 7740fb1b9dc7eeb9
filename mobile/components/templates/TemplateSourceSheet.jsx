import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScoreCatalogue } from '@/components/scores/ScoreCatalogue';
import { Sheet } from '@/components/ui/Sheet';
import { useScoreSearch } from '@/hooks/scores/useScoreSearch';
import { useServices } from '@/hooks/useServices';
import { getTemplateFormRoute } from '@/lib/templates/templateNavigation';

/** Chooses the score that a new template starts as a copy of. */
export function TemplateSourceSheet() {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const search = useScoreSearch();
	const { createId } = useServices();

	function openCopy({ id }) {
		router.replace(getTemplateFormRoute({ sourceId: id, draftKey: createId() }));
	}

	return (
		<Sheet title={t('templates.new.copy')}>
			<ScoreCatalogue search={search} bottomInset={insets.bottom} onSelect={openCopy} />
		</Sheet>
	);
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/navigation/TabHeader';
import { ScoreCatalogue } from '@/components/scores/ScoreCatalogue';
import { Screen } from '@/components/ui/Screen';

function openEvaluationForm(template) {
	router.navigate({ pathname: '/evaluation-form', params: { templateId: template.id } });
}

export function ScoresScreen() {
	const { t } = useTranslation();
	return (
		<Screen>
			<TabHeader title={t('navigation.tabs.scores')} />
			<ScoreCatalogue onSelect={openEvaluationForm} />
		</Screen>
	);
}

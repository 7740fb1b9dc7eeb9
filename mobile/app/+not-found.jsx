import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute() {
	const { t } = useTranslation();
	return (
		<Screen>
			<EmptyState
				icon="compass-outline"
				title={t('navigation.notFound.title')}
				message={t('navigation.notFound.message')}
				actionLabel={t('navigation.notFound.action')}
				onAction={() => router.replace('/')}
			/>
		</Screen>
	);
}

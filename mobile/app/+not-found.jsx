import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute() {
	const { t } = useTranslation();
	return (
		<Screen>
			<View className="flex-1 justify-center">
				<EmptyState
					icon="compass-outline"
					title={t('navigation.notFound.title')}
					message={t('navigation.notFound.message')}
					actionLabel={t('navigation.notFound.action')}
					onAction={() => router.replace('/')}
				/>
			</View>
		</Screen>
	);
}

import { useTranslation } from 'react-i18next';
import { ThemeProvider } from '@/components/providers/ThemeProvider';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** Replaces the app after a render error. `retry` mounts it again from encrypted storage. */
export function CrashScreen({ retry }) {
	const { t } = useTranslation();
	return (
		<ThemeProvider>
			<Screen>
				<EmptyState
					icon="alert-circle-outline"
					tone="warning"
					title={t('navigation.crash.title')}
					message={t('navigation.crash.message')}
					actionLabel={t('common.retry')}
					onAction={retry}
				/>
			</Screen>
		</ThemeProvider>
	);
}

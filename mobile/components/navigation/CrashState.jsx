import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

/** What an error boundary shows. `children` are further recovery actions. */
export function CrashState({ onRetry, children }) {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon="alert-circle-outline"
			tone="warning"
			title={t('navigation.crash.title')}
			message={t('navigation.crash.message')}
			actionLabel={t('common.retry')}
			onAction={onRetry}
		>
			{children}
		</EmptyState>
	);
}

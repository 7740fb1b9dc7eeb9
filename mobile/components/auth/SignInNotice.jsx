import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useIsConnected } from '@/hooks/useIsConnected';
import { getErrorMessage } from '@/lib/errorMessages';

/** Says why signing in is not possible: no connection, or the last request's `error`. */
export function SignInNotice({ error }) {
	const { t } = useTranslation();
	const isConnected = useIsConnected();

	if (!isConnected || error?.code === 'network_error') {
		return (
			<Notice
				role="alert"
				aria-live="polite"
				tone="warning"
				icon="cloud-offline-outline"
				title={t('accounts.signIn.connectionNeeded')}
			/>
		);
	}
	if (error?.code === 'rate_limited') {
		return (
			<Notice
				role="alert"
				aria-live="assertive"
				tone="warning"
				icon="time-outline"
				title={getErrorMessage(error)}
			/>
		);
	}
	return <ErrorNotice error={error} />;
}

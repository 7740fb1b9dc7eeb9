import { formatDistanceStrict } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useIsConnected } from '@/hooks/useIsConnected';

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
	if (error?.code === 'rate_limited' && error.retryAfterSeconds) {
		const delay = formatDistanceStrict(error.retryAfterSeconds * 1000, 0, {
			roundingMethod: 'ceil',
		});
		return (
			<Notice
				role="alert"
				aria-live="assertive"
				tone="warning"
				icon="time-outline"
				title={t('accounts.signIn.rateLimited', { delay })}
			/>
		);
	}
	return <ErrorNotice error={error} />;
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useCountdown } from '@/hooks/ui/useCountdown';

const RESEND_DELAY_SECONDS = 30;

/** Offers `onResend` only after a delay, because a new code replaces the one that is on its way. */
export function ResendCodeButton({ onResend, onError }) {
	const { t } = useTranslation();
	const [hasResent, setHasResent] = useState(false);
	const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
	const { run, isRunning } = useAsyncAction(
		async () => {
			await onResend();
			setHasResent(true);
			restartCountdown();
		},
		{ onError },
	);

	if (remainingSeconds > 0) {
		return (
			<Text
				className="py-3 text-center text-muted-foreground"
				style={{ fontVariant: ['tabular-nums'] }}
			>
				{t(hasResent ? 'accounts.code.resent' : 'accounts.code.resendDelay', {
					seconds: remainingSeconds,
				})}
			</Text>
		);
	}
	return (
		<Button variant="plain" label={t('accounts.code.resend')} isLoading={isRunning} onPress={run} />
	);
}

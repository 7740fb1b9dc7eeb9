import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';
import { getErrorMessage } from '@/lib/errorMessages';

/** An icon, one sentence and the next action. The button shows only with `onAction`. */
export function EmptyState({ icon, tone, title, message, actionLabel, onAction, children }) {
	const { isShort } = useWindowLayout();
	return (
		<View
			className={twMerge(
				'w-full max-w-sm items-center self-center px-4',
				isShort ? 'gap-3 py-3' : 'gap-4 py-12',
			)}
		>
			<Avatar icon={icon} tone={tone} size={isShort ? 'large' : 'huge'} />
			<View className="gap-1.5">
				<Text variant="heading" role="heading" className="text-center">
					{title}
				</Text>
				{message ? <Text className="text-center text-muted-foreground">{message}</Text> : null}
			</View>
			{onAction ? <Button label={actionLabel} onPress={() => onAction()} /> : null}
			{children}
		</View>
	);
}

export function ErrorState({ error, onRetry }) {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={error.code === 'network_error' ? 'cloud-offline-outline' : 'alert-circle-outline'}
			tone="warning"
			title={t('common.loadFailed')}
			message={getErrorMessage(error)}
			actionLabel={t('common.retry')}
			onAction={onRetry}
		/>
	);
}

/** Replaces data that has not loaded: a skeleton, or the `error` of the last attempt. */
export function UnloadedState({ error, onRetry, rowCount }) {
	return error ? (
		<ErrorState error={error} onRetry={onRetry} />
	) : (
		<SkeletonList rowCount={rowCount} />
	);
}

export function NotSharedState() {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon="eye-off-outline"
			tone="neutral"
			title={t('common.notShared.title')}
			message={t('common.notShared.message')}
		/>
	);
}

/** Replaces a form that the member may not use. */
export function ReadOnlyState({ title, message }) {
	return <EmptyState icon="lock-closed-outline" tone="neutral" title={title} message={message} />;
}

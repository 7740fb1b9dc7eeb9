import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoleBadge } from '@/components/spaces/RoleBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

/**
 * An offer of `role` in a space, with Accept and Decline. `onAccept` and `onDecline` are async.
 * `senderEmail` is shown because it is verified, unlike the two names.
 */
export function AnswerCard({
	spaceName,
	role,
	senderName,
	senderEmail,
	onAccept,
	onDecline,
	children,
}) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const acceptAction = useAsyncAction(onAccept, { onError: showErrorToast });
	const declineAction = useAsyncAction(confirmDecline, { onError: showErrorToast });
	const senderLines = [senderName && t('invitations.from', { name: senderName }), senderEmail];

	async function confirmDecline() {
		const isConfirmed = await confirm({
			title: t('invitations.declineTitle', { name: spaceName }),
			message: t('invitations.declineMessage'),
			confirmLabel: t('invitations.decline'),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await onDecline();
		showSuccessToast(t('invitations.declined'));
	}

	return (
		<GroupedCard>
			<ListRow
				leading={<Avatar icon={role === 'owner' ? 'key' : 'people'} size="large" />}
				title={spaceName}
				subtitle={senderLines.filter(Boolean).join('\n')}
				trailing={<RoleBadge role={role} />}
			/>
			<View className="gap-3 p-3.5">
				{children}
				<View className="flex-row flex-wrap gap-2.5">
					<Button
						variant="tinted"
						label={t('invitations.decline')}
						aria-label={t('invitations.declineLabel', { name: spaceName })}
						isLoading={declineAction.isRunning}
						disabled={acceptAction.isRunning}
						onPress={() => declineAction.run()}
						className="grow"
					/>
					<Button
						label={t('invitations.accept')}
						aria-label={t('invitations.acceptLabel', { name: spaceName })}
						isLoading={acceptAction.isRunning}
						disabled={declineAction.isRunning}
						onPress={() => acceptAction.run()}
						className="grow"
					/>
				</View>
			</View>
		</GroupedCard>
	);
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { deleteMember } from '@/api/membersApi';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useSession } from '@/hooks/account/useSession';
import { useSharingRequest } from '@/hooks/spaces/useSharingRequest';
import { useUnsentUploads } from '@/hooks/sync/useUnsentUploads';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

function useUnsentWorkCount(spaceId) {
	const changeCount = useAccountStore(
		'queue',
		({ items }) => items.filter(({ change }) => change.spaceId === spaceId).length,
	);
	const countItems = ({ items }) => items.filter((item) => item.spaceId === spaceId).length;
	const draftCount = useAccountStore('drafts', countItems);
	const rejectedCount = useAccountStore('rejected', countItems);
	const uploadCount = countItems({ items: useUnsentUploads() });
	return changeCount + draftCount + rejectedCount + uploadCount;
}

/** `confirmLeave()` says how much work in `space` is unsent, and leaves if the user agrees. */
export function useLeaveSpace(space) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { user } = useSession();
	const sendRequest = useSharingRequest();
	const unsentCount = useUnsentWorkCount(space.id);
	const leaveAction = useAsyncAction(leaveSpace, { onError: showErrorToast });

	async function leaveSpace() {
		await sendRequest(deleteMember, { spaceId: space.id, userId: user.id });
		router.dismissTo('/spaces');
		showSuccessToast(t('sharing.leave.done', { name: space.name }));
	}

	async function confirmLeave() {
		const hasUnsentWork = unsentCount > 0;
		const paragraphs = [
			hasUnsentWork && t('sharing.leave.unsent', { count: unsentCount }),
			t('sharing.leave.message'),
		];
		const isConfirmed = await confirm({
			title: t('sharing.leave.title', { name: space.name }),
			message: paragraphs.filter(Boolean).join('\n\n'),
			confirmLabel: t(hasUnsentWork ? 'sharing.leave.confirmUnsent' : 'sharing.leave.confirm'),
			isDestructive: true,
		});
		if (isConfirmed) await leaveAction.run();
	}

	return { confirmLeave, isLeaving: leaveAction.isRunning };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { offerOwnership, withdrawOwnershipOffer } from '@/api/membersApi';
import { Avatar } from '@/components/ui/Avatar';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { Card, GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useSharingRequest } from '@/hooks/spaces/useSharingRequest';
import { formatMemberName } from '@/lib/spaces/formatMember';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

function PendingOffer({ spaceId, recipient }) {
	const { t } = useTranslation();
	const sendRequest = useSharingRequest();
	const { run, isRunning } = useAsyncAction(withdrawOffer, { onError: showErrorToast });

	async function withdrawOffer() {
		await sendRequest(withdrawOwnershipOffer, { spaceId });
		showSuccessToast(t('sharing.transfer.withdrawn'));
	}

	return (
		<Section footnote={t('sharing.transfer.waiting', { name: formatMemberName(recipient) })}>
			<Card>
				<ListRow
					icon="arrow-undo-outline"
					tone="tint"
					title={t('sharing.transfer.withdraw')}
					trailing={isRunning ? <Spinner /> : null}
					onPress={run}
				/>
			</Card>
		</Section>
	);
}

function NewOffer({ spaceId, candidates }) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const sendRequest = useSharingRequest();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const { run, isRunning } = useAsyncAction(confirmOffer, { onError: showErrorToast });

	async function confirmOffer(member) {
		setIsPickerOpen(false);
		const isConfirmed = await confirm({
			title: t('sharing.transfer.title', { name: formatMemberName(member) }),
			message: t('sharing.transfer.message'),
			confirmLabel: t('sharing.transfer.confirm'),
		});
		if (!isConfirmed) return;
		await sendRequest(offerOwnership, { spaceId, userId: member.userId });
		showSuccessToast(t('sharing.transfer.sent'));
	}

	return (
		<Section>
			<Card>
				<ListRow
					icon="swap-horizontal"
					tone="tint"
					title={t('sharing.transfer.action')}
					trailing={isRunning ? <Spinner /> : null}
					disabled={isRunning}
					onPress={() => setIsPickerOpen(true)}
				/>
			</Card>
			<BottomDialog
				title={t('sharing.transfer.choose')}
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
			>
				<GroupedCard>
					{candidates.map((member) => (
						<ListRow
							key={member.userId}
							leading={<Avatar name={member.displayName} />}
							title={formatMemberName(member)}
							subtitle={member.email}
							onPress={() => run(member)}
						/>
					))}
				</GroupedCard>
			</BottomDialog>
		</Section>
	);
}

/** Offers the space to a member, or withdraws the offer. Renders nothing without another member. */
export function OwnershipSection({ spaceId, members }) {
	const candidates = members.filter(({ role }) => role !== 'owner');
	const recipient = candidates.find(({ hasOwnershipOffer }) => hasOwnershipOffer);
	if (recipient) return <PendingOffer spaceId={spaceId} recipient={recipient} />;
	return candidates.length > 0 ? <NewOffer spaceId={spaceId} candidates={candidates} /> : null;
}

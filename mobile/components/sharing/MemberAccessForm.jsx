import { accessSchema } from '@curvalis/domain/schemas/membership';
import { useTranslation } from 'react-i18next';
import { deleteMember, updateMemberAccess } from '@/api/membersApi';
import { AccessFields } from '@/components/sharing/AccessFields';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useSharingRequest } from '@/hooks/spaces/useSharingRequest';
import { formatMemberName, formatProfession } from '@/lib/spaces/formatMember';
import { showSuccessToast } from '@/lib/toast';

export function MemberAccessForm({ space, member }) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const sendRequest = useSharingRequest();
	const { control, isDirty, submit, isSubmitting, submitError } = useSchemaForm({
		schema: accessSchema,
		defaultValues: { role: member.role, permissions: member.permissions },
		onSubmit: saveAccess,
	});
	const leaveForm = useDiscardGuard(isDirty);
	const removal = useAsyncAction(removeMember);
	const name = formatMemberName(member);
	const error = removal.error ?? submitError;

	async function saveAccess(access) {
		await sendRequest(updateMemberAccess, { spaceId: space.id, userId: member.userId, ...access });
		leaveForm();
		showSuccessToast(t('sharing.access.saved'));
	}

	async function removeMember() {
		await sendRequest(deleteMember, { spaceId: space.id, userId: member.userId });
		leaveForm();
		showSuccessToast(t('sharing.remove.done', { name }));
	}

	async function confirmRemoval() {
		const isConfirmed = await confirm({
			title: t('sharing.remove.title', { name }),
			message: t('sharing.remove.message'),
			confirmLabel: t('sharing.remove.confirm'),
			isDestructive: true,
		});
		if (isConfirmed) await removal.run();
	}

	return (
		<Sheet
			title={t('sharing.access.title')}
			subtitle={space.name}
			onSave={submit}
			isSaving={isSubmitting || removal.isRunning}
			error={error}
		>
			<ScrollBody>
				{error ? null : <OfflineNotice title={t('sharing.connectionNeeded')} />}
				<Card>
					<ListRow
						leading={<Avatar name={member.displayName} />}
						title={name}
						subtitle={[formatProfession(member), member.email].filter(Boolean).join(' · ')}
					/>
				</Card>
				<AccessFields control={control} footnote={t('sharing.access.footnote')} />
				<Card>
					<ListRow tone="destructive" title={t('sharing.remove.action')} onPress={confirmRemoval} />
				</Card>
			</ScrollBody>
		</Sheet>
	);
}

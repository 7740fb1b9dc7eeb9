import { useTranslation } from 'react-i18next';
import { ProfileFields } from '@/components/account/ProfileFields';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { showSuccessToast } from '@/lib/toast';

export function ProfileForm() {
	const { t } = useTranslation();
	const { control, isDirty, submit, isSubmitting, submitError } = useProfileForm({
		onSaved: closeForm,
	});
	const leaveForm = useDiscardGuard(isDirty);

	function closeForm() {
		leaveForm();
		showSuccessToast(t('accounts.profile.saved'));
	}

	return (
		<Sheet
			title={t('accounts.profile.edit')}
			onSave={submit}
			isSaving={isSubmitting}
			error={submitError}
		>
			<ScrollBody>
				{submitError ? null : <OfflineNotice title={t('accounts.profile.connectionNeeded')} />}
				<ProfileFields control={control} onSubmit={submit} />
			</ScrollBody>
		</Sheet>
	);
}

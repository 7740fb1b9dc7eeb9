import { ACCESS_PRESETS, findAccessPreset } from '@curvalis/domain/permissions/accessPresets';
import { INVITATION_LIFETIME_DAYS, invitationSchema } from '@curvalis/domain/schemas/membership';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendInvitation } from '@/api/invitationsApi';
import { AccessFields } from '@/components/sharing/AccessFields';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormField } from '@/components/ui/FormField';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useSharingRequest } from '@/hooks/spaces/useSharingRequest';
import { showSuccessToast } from '@/lib/toast';

function PresetField({ form }) {
	const { t } = useTranslation();
	const [role, permissions] = useWatch({ control: form.control, name: ['role', 'permissions'] });

	function applyPreset(presetName) {
		form.setValue('role', 'member', { shouldDirty: true });
		form.setValue('permissions', ACCESS_PRESETS[presetName], { shouldDirty: true });
	}

	return (
		<ChoiceField
			label={t('sharing.invite.presetsLabel')}
			options={Object.keys(ACCESS_PRESETS).map((value) => ({
				value,
				label: t(`sharing.invite.presets.${value}`),
			}))}
			value={findAccessPreset({ role, permissions })}
			onChange={applyPreset}
		/>
	);
}

export function InvitationForm({ space }) {
	const { t } = useTranslation();
	const sendRequest = useSharingRequest();
	const { form, control, isDirty, submit, isSubmitting, submitError } = useSchemaForm({
		schema: invitationSchema,
		defaultValues: { email: '', role: 'member', permissions: ACCESS_PRESETS.viewAll },
		onSubmit: inviteColleague,
	});
	const leaveForm = useDiscardGuard(isDirty);

	async function inviteColleague(values) {
		await sendRequest(sendInvitation, { spaceId: space.id, ...values });
		leaveForm();
		showSuccessToast(t('sharing.invite.sent', { email: values.email }));
	}

	return (
		<Sheet
			title={t('sharing.invite.title')}
			subtitle={space.name}
			saveLabel={t('sharing.invite.submit')}
			onSave={submit}
			isSaving={isSubmitting}
			error={submitError}
		>
			<ScrollBody>
				{submitError ? null : <OfflineNotice title={t('sharing.invite.connectionNeeded')} />}
				<FormField
					autoFocus
					control={control}
					name="email"
					label={t('accounts.signIn.email')}
					placeholder={t('accounts.signIn.emailPlaceholder')}
					hint={t('sharing.invite.emailHint', { count: INVITATION_LIFETIME_DAYS })}
					inputMode="email"
					autoCapitalize="none"
					autoComplete="off"
					autoCorrect={false}
					returnKeyType="done"
				/>
				<PresetField form={form} />
				<AccessFields control={control} />
			</ScrollBody>
		</Sheet>
	);
}

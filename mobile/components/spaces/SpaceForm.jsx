import { spaceSchema } from '@curvalis/domain/schemas/space';
import { useTranslation } from 'react-i18next';
import { createSpace } from '@/api/spacesApi';
import { SpaceNameField } from '@/components/spaces/SpaceNameField';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useApi } from '@/hooks/useApi';
import { useClient } from '@/hooks/useClient';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { usePaywall } from '@/hooks/subscriptions/usePaywall';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useServices } from '@/hooks/useServices';
import { showSuccessToast } from '@/lib/toast';

function SpaceFormNotice({ error }) {
	const { t } = useTranslation();
	if (!error) return <OfflineNotice title={t('spaces.form.connectionNeeded')} />;
	if (error.code !== 'subscription_required') return <ErrorNotice error={error} />;
	return (
		<Notice
			role="alert"
			aria-live="assertive"
			tone="warning"
			title={t('spaces.form.limit.title')}
			message={t('spaces.form.limit.message')}
		/>
	);
}

export function SpaceForm() {
	const { t } = useTranslation();
	const api = useApi();
	const { syncNow } = useClient();
	const { haptics } = useServices();
	const { openPaywall } = usePaywall('spaces');
	const { control, isDirty, submit, isSubmitting, submitError } = useSchemaForm({
		schema: spaceSchema,
		defaultValues: { name: '' },
		onSubmit: saveSpace,
	});
	const leaveForm = useDiscardGuard(isDirty);

	async function saveSpace(values) {
		try {
			await createSpace(api, values);
		} catch (error) {
			if (error.code === 'subscription_required') openPaywall(submit);
			throw error;
		}
		await syncNow();
		haptics.notifySuccess();
		leaveForm();
		showSuccessToast(t('spaces.form.created'));
	}

	return (
		<Sheet
			title={t('spaces.newSpace')}
			saveLabel={t('spaces.form.submit')}
			onSave={submit}
			isSaving={isSubmitting}
		>
			<ScrollBody>
				<SpaceFormNotice error={submitError} />
				<SpaceNameField
					control={control}
					placeholder={t('spaces.form.namePlaceholder')}
					hint={t('spaces.form.nameHint')}
					onSubmitEditing={submit}
				/>
			</ScrollBody>
		</Sheet>
	);
}

import { spaceSchema } from '@curvalis/domain/schemas/space';
import { useTranslation } from 'react-i18next';
import { renameSpace } from '@/api/spacesApi';
import { SpaceNameField } from '@/components/spaces/SpaceNameField';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useSharingRequest } from '@/hooks/spaces/useSharingRequest';
import { showSuccessToast } from '@/lib/toast';

export function RenameSpaceForm({ space }) {
	const { t } = useTranslation();
	const sendRequest = useSharingRequest();
	const { control, isDirty, submit, isSubmitting, submitError } = useSchemaForm({
		schema: spaceSchema,
		defaultValues: { name: space.name },
		onSubmit: saveName,
	});
	const leaveForm = useDiscardGuard(isDirty);

	async function saveName({ name }) {
		await sendRequest(renameSpace, { spaceId: space.id, name });
		leaveForm();
		showSuccessToast(t('sharing.rename.saved'));
	}

	return (
		<Sheet
			title={t('sharing.rename.title')}
			onSave={submit}
			isSaving={isSubmitting}
			error={submitError}
		>
			<ScrollBody>
				{submitError ? null : <OfflineNotice title={t('sharing.connectionNeeded')} />}
				<SpaceNameField control={control} onSubmitEditing={submit} />
			</ScrollBody>
		</Sheet>
	);
}

import { createSpaceDeletionSchema } from '@curvalis/domain/schemas/space';
import { RESTORE_PERIOD_DAYS } from '@curvalis/domain/sync/patientRestore';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { deleteSpace } from '@/api/spacesApi';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Button } from '@/components/ui/Button';
import { GroupedCard } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useSharingRequest } from '@/hooks/spaces/useSharingRequest';
import { useSpaceRecords } from '@/hooks/records/useSpaceRecords';
import { showSuccessToast } from '@/lib/toast';

export function DeleteSpaceForm({ space }) {
	const { t } = useTranslation();
	const sendRequest = useSharingRequest();
	const patientCount = useSpaceRecords('patient').length;
	const arePatientsLoaded = useIsLoaded('patient');
	const { control, submit, isSubmitting, submitError } = useSchemaForm({
		schema: createSpaceDeletionSchema(space.name),
		defaultValues: { name: '' },
		onSubmit: requestDeletion,
	});

	async function requestDeletion() {
		await sendRequest(deleteSpace, { spaceId: space.id });
		router.dismissTo('/spaces');
		showSuccessToast(t('sharing.delete.done', { name: space.name }));
	}

	return (
		<Sheet title={t('sharing.delete.title')} subtitle={space.name} error={submitError}>
			<ScrollBody>
				{submitError ? null : <OfflineNotice title={t('sharing.connectionNeeded')} />}
				<Notice
					tone="destructive"
					title={t('sharing.delete.warningTitle')}
					message={t('sharing.delete.warningMessage', { count: RESTORE_PERIOD_DAYS })}
				/>
				<Section footnote={t('sharing.delete.retention')}>
					<GroupedCard>
						<ListRow
							title={t('patients.title')}
							value={arePatientsLoaded ? String(patientCount) : t('common.loading')}
						/>
						<ListRow title={t('sharing.members.title')} value={String(space.memberCount)} />
						<ListRow
							tone="tint"
							hasChevron
							title={t('dataExport.exportFirst')}
							onPress={() => router.navigate('/export-space')}
						/>
					</GroupedCard>
				</Section>
				<FormField
					control={control}
					name="name"
					label={t('sharing.delete.nameLabel')}
					hint={t('sharing.delete.nameHint', { name: space.name })}
					autoCapitalize="words"
					autoCorrect={false}
					returnKeyType="done"
				/>
				<Button
					variant="destructive"
					icon="trash-outline"
					label={t('sharing.delete.confirm')}
					isLoading={isSubmitting}
					onPress={() => submit()}
					className="mt-2"
				/>
			</ScrollBody>
		</Sheet>
	);
}

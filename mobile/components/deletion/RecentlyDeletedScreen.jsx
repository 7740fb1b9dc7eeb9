import { listRestorablePatients } from '@curvalis/domain/patients/listRestorablePatients';
import { RESTORE_PERIOD_DAYS } from '@curvalis/domain/sync/patientRestore';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeletedPatientCard } from '@/components/deletion/DeletedPatientCard';
import { OwnerOnlyState } from '@/components/sharing/OwnerOnlyState';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecordTable } from '@/hooks/records/useRecordTable';
import { useRefresh } from '@/hooks/records/useRefresh';

function DeletedPatientList() {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const refreshProps = useRefresh();
	const isLoaded = useIsLoaded('patient');
	const deletedPatients = useRecordTable('patient', (table) => table.listDeletedRecords());
	const items = listRestorablePatients(deletedPatients, useCurrentTime());
	const introduction = t('deletion.introduction', { count: RESTORE_PERIOD_DAYS });

	const header = (
		<View className="gap-2.5 pb-3">
			<Text className="text-muted-foreground">{introduction}</Text>
			<OfflineNotice title={t('deletion.offline')} />
		</View>
	);
	const emptyState = isLoaded ? (
		<EmptyState icon="trash-outline" title={t('deletion.empty')} message={introduction} />
	) : (
		<SkeletonList rowCount={2} />
	);

	return (
		<FlashList
			data={items}
			keyExtractor={({ patient }) => patient.id}
			renderItem={({ item }) => <DeletedPatientCard {...item} />}
			ListHeaderComponent={items.length > 0 ? header : null}
			ListEmptyComponent={emptyState}
			contentContainerStyle={{
				paddingHorizontal: 16,
				paddingTop: 4,
				paddingBottom: insets.bottom + 16,
			}}
			{...refreshProps}
		/>
	);
}

export function RecentlyDeletedScreen() {
	const { t } = useTranslation();
	const { isOwner } = usePermissions();
	return (
		<Screen>
			<ScreenHeader title={t('deletion.title')} />
			{isOwner ? <DeletedPatientList /> : <OwnerOnlyState />}
		</Screen>
	);
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PatientAvatar } from '@/components/patients/PatientAvatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useServices } from '@/hooks/useServices';
import { formatDate } from '@/lib/formatDate';
import { formatPatientName } from '@/lib/patients/formatPatient';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

const WARNING_DAY_COUNT = 7;

export function DeletedPatientCard({ patient, remainingDayCount }) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	const { restorePatient } = useRecordActions();
	const { haptics } = useServices();
	const { run, isRunning } = useAsyncAction(restoreRecord, { onError: showErrorToast });
	const name = formatPatientName(patient);

	async function restoreRecord() {
		await restorePatient(patient);
		haptics.notifySuccess();
		showSuccessToast(t('deletion.restored', { name }));
	}

	return (
		<GroupedCard className="mb-2.5">
			<ListRow
				leading={<PatientAvatar patient={patient} />}
				title={name}
				subtitle={[formatDate(patient.birthDate), patient.recordNumber].filter(Boolean).join(' · ')}
				trailing={
					<Badge
						tone={remainingDayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
						label={t('deletion.daysLeft', { count: remainingDayCount })}
					/>
				}
			/>
			<View className="flex-row items-center gap-3 px-3.5">
				<Text variant="secondary" className="flex-1">
					{t('deletion.deletedBy', { name: getMemberName(patient.updatedBy) })}
				</Text>
				<Button
					variant="plain"
					icon="arrow-undo-outline"
					label={t('deletion.restore')}
					aria-label={t('deletion.restoreLabel', { name })}
					isLoading={isRunning}
					onPress={() => run()}
				/>
			</View>
		</GroupedCard>
	);
}

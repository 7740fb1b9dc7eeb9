import { getAllergyStatus } from '@curvalis/domain/patients/patientAllergies';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PatientAvatar } from '@/components/patients/PatientAvatar';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatExcerpt } from '@/lib/formatExcerpt';
import { formatPatientDetails, formatPatientName } from '@/lib/patients/formatPatient';
import { formatRowError } from '@/lib/patientImport/formatImport';

const SKIPPED_ROW_AVATARS = {
	problem: { icon: 'alert', tone: 'warning' },
	duplicate: { icon: 'copy-outline', tone: 'neutral' },
};

function NewPatientRow({ patient, currentDate }) {
	const { t } = useTranslation();
	const allergyStatus = getAllergyStatus(patient);
	return (
		<View accessible className="flex-row items-center gap-3 px-3.5 py-2.5">
			<PatientAvatar patient={patient} />
			<View className="flex-1">
				<Text variant="rowTitle">{formatPatientName(patient)}</Text>
				<Text variant="secondary">{formatPatientDetails(patient, currentDate)}</Text>
				{patient.contacts ? (
					<Text variant="secondary" numberOfLines={1}>
						{formatExcerpt(patient.contacts.replaceAll('\n', ' · '))}
					</Text>
				) : null}
				{allergyStatus === 'notRecorded' ? null : (
					<Text
						variant="secondary"
						className={allergyStatus === 'listed' && 'font-medium text-destructive'}
					>
						{t(`patients.allergies.${allergyStatus}`, { allergies: patient.allergies.join(', ') })}
					</Text>
				)}
			</View>
		</View>
	);
}

/** A row of the file: the patient as it will be saved, or the reason why it is skipped. */
export function PreviewRow({ row, patient, error, status, currentDate }) {
	const { t } = useTranslation();
	if (!error) return <NewPatientRow patient={patient} currentDate={currentDate} />;

	const rowLabel = t('patientImport.preview.row', { row });
	return (
		<ListRow
			accessible
			leading={<Avatar {...SKIPPED_ROW_AVATARS[status]} />}
			title={patient ? `${rowLabel} · ${formatPatientName(patient)}` : rowLabel}
			subtitle={formatRowError(error)}
		/>
	);
}

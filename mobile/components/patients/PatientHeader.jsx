import { getPatientFlags } from '@curvalis/domain/patients/patientIndicators';
import { ScrollView, View } from 'react-native';
import { FieldConflicts } from '@/components/conflicts/ConflictMarks';
import { AllergyBanner } from '@/components/patients/AllergyBanner';
import { PatientAvatar } from '@/components/patients/PatientAvatar';
import { PatientBadges } from '@/components/patients/PatientBadges';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { formatPatientDetails, formatPatientName } from '@/lib/patients/formatPatient';

const MAX_LARGE_NAME_LENGTH = 24;

/** A long name is smaller and takes the whole row, so that the allergies stay in view. */
function Identity({ name, details, badges }) {
	const detailsLine = <Text variant="secondary">{details}</Text>;
	if (name.length > MAX_LARGE_NAME_LENGTH) {
		return (
			<View className="flex-1">
				<Text variant="heading" role="heading" className="text-lg">
					{name}
				</Text>
				<WrappingRow trailing={badges}>{detailsLine}</WrappingRow>
			</View>
		);
	}
	return (
		<WrappingRow className="flex-1" trailing={badges}>
			<Text variant="heading" role="heading">
				{name}
			</Text>
			{detailsLine}
		</WrappingRow>
	);
}

/** Identity and allergies. A long list or large text scrolls, so that no allergy is truncated. */
export function PatientHeader({ patient }) {
	const currentDate = useCurrentDate();
	const getTemplate = useGetTemplate();
	const evaluations = usePatientRecords('evaluation', patient.id);
	return (
		<ScrollView
			alwaysBounceVertical={false}
			persistentScrollbar
			className="max-h-[40%] shrink-0 grow-0"
			contentContainerClassName="gap-2.5 px-4 pb-1.5"
		>
			<View className="flex-row items-center gap-3">
				<PatientAvatar patient={patient} size="large" />
				<Identity
					name={formatPatientName(patient)}
					details={formatPatientDetails(patient, currentDate)}
					badges={<PatientBadges {...getPatientFlags(evaluations, getTemplate)} />}
				/>
			</View>
			<AllergyBanner patient={patient} />
			<FieldConflicts record={patient} />
		</ScrollView>
	);
}

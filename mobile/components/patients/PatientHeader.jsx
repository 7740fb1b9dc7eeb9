import { getPatientFlags } from '@curvalis/domain/patients/patientIndicators';
import { ScrollView, View } from 'react-native';
import { FieldConflicts } from '@/components/conflicts/ConflictMarks';
import { AllergyBanner } from '@/components/patients/AllergyBanner';
import { PatientAvatar } from '@/components/patients/PatientAvatar';
import { PatientBadges } from '@/components/patients/PatientBadges';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useGetTemplate } from '@/hooks/useGetTemplate';
import { usePatientRecords } from '@/hooks/usePatientRecords';
import { formatPatientDetails, formatPatientName } from '@/lib/formatPatient';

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
				<WrappingRow
					className="flex-1"
					trailing={<PatientBadges {...getPatientFlags(evaluations, getTemplate)} />}
				>
					<Text variant="heading" role="heading">
						{formatPatientName(patient)}
					</Text>
					<Text variant="secondary">{formatPatientDetails(patient, currentDate)}</Text>
				</WrappingRow>
			</View>
			<AllergyBanner patient={patient} />
			<FieldConflicts record={patient} />
		</ScrollView>
	);
}

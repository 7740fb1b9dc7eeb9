import { Text } from '@/components/ui/Text';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';

/** `title` above the name and birth date of the patient `patientId`. */
export function RecordHeading({ title, patientId, titleClassName }) {
	const patientLabel = usePatientLabel(patientId);

	return (
		<>
			<Text variant="heading" role="heading" numberOfLines={2} className={titleClassName}>
				{title}
			</Text>
			<Text className="font-medium">{patientLabel}</Text>
		</>
	);
}

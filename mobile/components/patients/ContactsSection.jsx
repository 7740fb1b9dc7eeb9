import { isPatientStub } from '@curvalis/domain/patients/patientStub';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotSharedSection } from '@/components/patients/NotSharedSection';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';

export function ContactsSection({ patientId }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const patient = useRecord('patient', patientId);
	const title = t('fields.labels.contacts');
	if (isPatientStub(patient)) return <NotSharedSection title={title} />;

	return (
		<Section title={title}>
			<Card>
				{!patient.contacts && canEdit('identity') ? (
					<ListRow
						icon="add-circle-outline"
						tone="tint"
						title={t('patients.record.addContacts')}
						onPress={() => router.navigate(`/patient-form?patientId=${patientId}`)}
					/>
				) : (
					<Text selectable className="px-3.5 py-3">
						{patient.contacts || t('fields.notRecorded')}
					</Text>
				)}
			</Card>
		</Section>
	);
}

import { HISTORY_ENTITIES } from '@curvalis/domain/history/revisions';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PatientAvatar } from '@/components/patients/PatientAvatar';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { ENTITY_ICONS } from '@/constants/entityIcons';
import { useAuditPatient } from '@/hooks/audit/useAuditPatient';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordTitle } from '@/hooks/records/useRecordTitle';
import { formatDate } from '@/lib/formatDate';
import { formatPatientName } from '@/lib/patients/formatPatient';
import { openHistory } from '@/lib/records/recordNavigation';

// An event holds only ids, so these rows take their text from the device's own records.

export function EventPatientRow({ event, onNavigate }) {
	const { t } = useTranslation();
	const patient = useAuditPatient(event);
	const isActive = Boolean(useRecord('patient', patient.id));

	function openPatient() {
		onNavigate();
		router.navigate(`/patient/${patient.id}`);
	}

	return (
		<ListRow
			leading={<PatientAvatar patient={patient} />}
			title={formatPatientName(patient)}
			subtitle={patient.birthDate && formatDate(patient.birthDate)}
			value={isActive ? undefined : t('audit.details.deleted')}
			onPress={isActive ? openPatient : undefined}
		/>
	);
}

export function EventRecordRow({ event: { entity, entityId }, onNavigate }) {
	const { t } = useTranslation();
	const record = useRecord(entity, entityId);
	const title = useRecordTitle(entity, record);
	const hasHistory = Boolean(record) && HISTORY_ENTITIES.includes(entity);

	function openRecordHistory() {
		onNavigate();
		openHistory(entity, record);
	}

	return (
		<ListRow
			leading={<Avatar icon={ENTITY_ICONS[entity]} />}
			title={title}
			subtitle={hasHistory ? t('history.title') : undefined}
			value={record ? undefined : t('audit.details.deleted')}
			onPress={hasHistory ? openRecordHistory : undefined}
		/>
	);
}

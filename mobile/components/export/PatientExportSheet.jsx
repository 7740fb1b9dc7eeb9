import { ENTITIES } from '@curvalis/domain/entities';
import { useTranslation } from 'react-i18next';
import { buildPatientExportRequest } from '@/api/exportApi';
import { ExportSheet } from '@/components/export/ExportSheet';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { GroupedCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { ENTITY_ICONS } from '@/constants/entityIcons';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { formatPatientLabel, formatPatientName } from '@/lib/patients/formatPatient';

const LISTED_ENTITIES = [
	'treatment',
	'consultation',
	'note',
	'evaluation',
	'attachment',
	'appointment',
];

function ContentRow({ isShared, title, icon, value }) {
	const { t } = useTranslation();
	if (isShared) return <ListRow accessible icon={icon} title={title} value={value} />;
	return (
		<ListRow
			accessible
			leading={<Icon name="eye-off-outline" size={22} />}
			title={title}
			value={t('common.notShared.title')}
		/>
	);
}

function EntityRow({ entity, patientId }) {
	const { t } = useTranslation();
	const { canView } = usePermissions();
	const records = usePatientRecords(entity, patientId);
	const isLoaded = useIsLoaded(entity);
	const { section } = ENTITIES[entity];
	return (
		<ContentRow
			isShared={canView(section)}
			icon={ENTITY_ICONS[entity]}
			title={t(`sharing.sections.${section}`)}
			value={isLoaded ? `${records.length}` : t('common.loading')}
		/>
	);
}

export function PatientExportSheet({ patientId }) {
	const { t } = useTranslation();
	const { canView, canViewAllergies } = usePermissions();
	const patient = useRecord('patient', patientId);
	if (!patient) {
		return (
			<Sheet title={t('dataExport.patient.title')}>
				<MissingPatient />
			</Sheet>
		);
	}

	return (
		<ExportSheet
			key={patientId}
			scope="patient"
			subtitle={formatPatientLabel(patient)}
			fileTitle={formatPatientName(patient)}
			request={buildPatientExportRequest(patient)}
			patientId={patientId}
		>
			<GroupedCard>
				<ContentRow
					isShared={canView('identity')}
					icon={ENTITY_ICONS.patient}
					title={t('sharing.sections.identity')}
					value={t('dataExport.included')}
				/>
				<ContentRow
					isShared={canViewAllergies}
					icon="warning-outline"
					title={t('fields.labels.allergies')}
					value={t('dataExport.included')}
				/>
				{LISTED_ENTITIES.map((entity) => (
					<EntityRow key={entity} entity={entity} patientId={patientId} />
				))}
			</GroupedCard>
		</ExportSheet>
	);
}

import { ENTITIES } from '@curvalis/domain/entities';
import { useTranslation } from 'react-i18next';
import { RevisionList } from '@/components/history/RevisionList';
import { EmptyState, NotSharedState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';

function NoHistory({ icon, textKey }) {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={icon}
			tone="neutral"
			title={t(`history.${textKey}.title`)}
			message={t(`history.${textKey}.message`)}
		/>
	);
}

export function HistorySheet({ entity, recordId }) {
	const { t } = useTranslation();
	const { canView, canViewAllergies } = usePermissions();
	const isLoaded = useIsLoaded('patient', entity);
	const record = useRecord(entity, recordId);
	const patientId = entity === 'patient' ? recordId : record?.patientId;
	const patientLabel = usePatientLabel(patientId);
	const isShared = entity === 'patient' ? canViewAllergies : canView(ENTITIES[entity].section);
	const isPresent = Boolean(record && patientLabel);
	// A record keeps version 0 until the server has it.
	const hasHistory = isShared && isPresent && record.version > 0;

	function renderUnavailableState() {
		if (!isShared) return <NotSharedState />;
		if (isPresent) return <NoHistory icon="cloud-upload-outline" textKey="unsent" />;
		return isLoaded ? <NoHistory icon="time-outline" textKey="notFound" /> : <SkeletonList />;
	}

	return (
		<Sheet title={t('history.title')} subtitle={patientLabel}>
			{hasHistory ? (
				<RevisionList entity={entity} record={record} patientId={patientId} />
			) : (
				<ScrollBody>{renderUnavailableState()}</ScrollBody>
			)}
		</Sheet>
	);
}

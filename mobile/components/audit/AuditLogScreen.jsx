import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditExportButton } from '@/components/audit/AuditExportButton';
import { AuditFilters } from '@/components/audit/AuditFilters';
import { AuditList } from '@/components/audit/AuditList';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { OwnerOnlyState } from '@/components/sharing/OwnerOnlyState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { EMPTY_AUDIT_FILTER, buildAuditParameters } from '@/lib/audit/auditFilter';

/** The log of the current space, or only of the patient `patientId`. */
export function AuditLogScreen({ patientId }) {
	const { t } = useTranslation();
	const space = useCurrentSpace();
	const { isOwner } = usePermissions();
	const patientLabel = usePatientLabel(patientId);
	const [filter, setFilter] = useState(EMPTY_AUDIT_FILTER);
	const headerProps = { title: t('audit.title'), subtitle: patientId ? patientLabel : space?.name };

	if (!isOwner || (patientId && !patientLabel)) {
		return (
			<Screen>
				<ScreenHeader {...headerProps} />
				{isOwner ? <MissingPatient /> : <OwnerOnlyState />}
			</Screen>
		);
	}

	const parameters = buildAuditParameters(filter, patientId);
	const emptyState = isEqual(filter, EMPTY_AUDIT_FILTER) ? (
		<EmptyState
			icon="shield-checkmark-outline"
			title={t('audit.empty.title')}
			message={t('audit.empty.message')}
		/>
	) : (
		<EmptyState
			icon="search-outline"
			tone="neutral"
			title={t('audit.noMatch.title')}
			message={t('audit.noMatch.message')}
			actionLabel={t('audit.noMatch.action')}
			onAction={() => setFilter(EMPTY_AUDIT_FILTER)}
		/>
	);

	return (
		<Screen>
			<ScreenHeader {...headerProps} action={<AuditExportButton parameters={parameters} />} />
			<AuditFilters filter={filter} onChange={setFilter} />
			{/* The key returns the list to its top when the filter changes. */}
			<AuditList key={JSON.stringify(parameters)} parameters={parameters} emptyState={emptyState} />
		</Screen>
	);
}

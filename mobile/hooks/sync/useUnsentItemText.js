import { useTranslation } from 'react-i18next';
import { useFieldRows } from '@/hooks/records/useFieldRows';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordTitle } from '@/hooks/records/useRecordTitle';
import { useServices } from '@/hooks/useServices';
import { formatDateTime } from '@/lib/formatDate';
import { formatPatientName } from '@/lib/patients/formatPatient';

/** Returns `{ title, patientLabel, actionText, rows }` of an unsent item, inside its SpaceScope. */
export function useUnsentItemText({ action, entity, entityId, patientId, values, time }) {
	const { t } = useTranslation();
	const { clock } = useServices();
	const getFieldRows = useFieldRows();
	const record = useRecord(entity, entityId);
	const title = useRecordTitle(entity, { ...record, ...values });
	const patientLabel = usePatientLabel(patientId);

	if (action === 'unreadable') return { title: t('sync.item.unreadableTitle'), rows: [] };
	return {
		title,
		// The pseudonym of a deleted or hidden patient still shows which items belong together.
		patientLabel: patientLabel || (patientId && formatPatientName({ id: patientId })),
		actionText: [t(`sync.actions.${action}`), time && formatDateTime(time, clock.now())]
			.filter(Boolean)
			.join(' · '),
		rows: getFieldRows(entity, values, record),
	};
}

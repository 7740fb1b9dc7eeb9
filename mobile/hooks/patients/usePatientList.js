import { getLastConsultationDate } from '@curvalis/domain/patients/getLastConsultationDate';
import {
	createFlagSelector,
	groupPatientsByFilter,
} from '@curvalis/domain/patients/patientIndicators';
import { searchPatients } from '@curvalis/domain/patients/searchPatients';
import { sortPatients } from '@curvalis/domain/patients/sortPatients';
import mapValues from 'lodash/mapValues.js';
import { useMemo } from 'react';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecordTable } from '@/hooks/records/useRecordTable';
import { useSpaceRecords } from '@/hooks/records/useSpaceRecords';

/**
 * Returns `patientsByFilter`, the sorted matches of `query` under each filter, and
 * `getIndicators(patientId)`, which gives `{ priority, needsReview, lastConsultationDate }`.
 * Each step is memoised separately, so that a keystroke repeats only the search.
 */
export function usePatientList(query) {
	const patients = useSpaceRecords('patient');
	const evaluations = useRecordTable('evaluation', (table) => table.groupRecordsByPatient());
	const consultations = useRecordTable('consultation', (table) => table.groupRecordsByPatient());
	const getTemplate = useGetTemplate();
	const { canView } = usePermissions();
	const areConsultationsKnown = useIsLoaded('consultation') && canView('consultations');

	const sortedPatients = useMemo(() => sortPatients(patients), [patients]);
	const getFlagsByPatientId = useMemo(() => createFlagSelector(getTemplate), [getTemplate]);
	const flags = useMemo(() => getFlagsByPatientId(evaluations), [getFlagsByPatientId, evaluations]);
	const groups = useMemo(
		() => groupPatientsByFilter(sortedPatients, flags),
		[sortedPatients, flags],
	);
	const patientsByFilter = useMemo(
		() => mapValues(groups, (group) => searchPatients(group, query)),
		[groups, query],
	);

	function getIndicators(patientId) {
		const lastConsultationDate = areConsultationsKnown
			? getLastConsultationDate(consultations.get(patientId) ?? [])
			: undefined;
		return { ...flags.get(patientId), lastConsultationDate };
	}

	return { patientsByFilter, getIndicators };
}

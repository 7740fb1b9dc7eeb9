import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoMatchingPatients } from '@/components/patients/NoMatchingPatients';
import { PatientFilters } from '@/components/patients/PatientFilters';
import { PatientRow } from '@/components/patients/PatientRow';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { SearchInput } from '@/components/ui/SearchInput';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { GroupedList } from '@/components/ui/VirtualList';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePatientList } from '@/hooks/patients/usePatientList';
import { usePatientListScroll } from '@/hooks/patients/usePatientListScroll';
import { usePatientListState } from '@/hooks/patients/usePatientListState';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRefresh } from '@/hooks/records/useRefresh';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: ADD_BUTTON_CLEARANCE };

/**
 * Search, filters and rows. `onSelect(patientId)` must be stable, because the rows are memoised.
 */
export function PatientList({ selectedId, onSelect }) {
	const { t } = useTranslation();
	const { canView } = usePermissions();
	const refreshProps = useRefresh();
	const currentDate = useCurrentDate();
	const areEvaluationsLoaded = useIsLoaded('evaluation');
	const { query, setQuery, filter: selectedFilter, setFilter } = usePatientListState();
	const { patientsByFilter, getIndicators } = usePatientList(query);
	const filter = canView('evaluations') ? selectedFilter : 'all';
	const patients = patientsByFilter[filter];
	const scrollProps = usePatientListScroll({ patients, selectedId });

	function renderRow(patient) {
		return (
			<PatientRow
				patient={patient}
				currentDate={currentDate}
				isSelected={patient.id === selectedId}
				onSelect={onSelect}
				{...getIndicators(patient.id)}
			/>
		);
	}

	function renderEmptyState() {
		if (filter !== 'all' && !areEvaluationsLoaded) return <SkeletonList />;
		return (
			<NoMatchingPatients
				query={query.trim()}
				filter={filter}
				onClearQuery={() => setQuery('')}
				onClearFilter={() => setFilter('all')}
			/>
		);
	}

	return (
		<>
			<View className="gap-1.5 px-4 pb-1.5 pt-2.5">
				<SearchInput
					placeholder={t(canView('identity') ? 'patients.search' : 'patients.searchStubs')}
					value={query}
					onChange={setQuery}
				/>
				{canView('evaluations') ? (
					<PatientFilters patientsByFilter={patientsByFilter} value={filter} onChange={setFilter} />
				) : null}
			</View>
			<GroupedList
				{...scrollProps}
				data={patients}
				keyExtractor={(patient) => patient.id}
				renderRow={renderRow}
				ListEmptyComponent={renderEmptyState()}
				contentContainerStyle={CONTENT_STYLE}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				{...refreshProps}
			/>
		</>
	);
}

import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoMatchingPatients } from '@/components/patients/NoMatchingPatients';
import { PatientFilters } from '@/components/patients/PatientFilters';
import { PatientRow } from '@/components/patients/PatientRow';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { GroupedCell } from '@/components/ui/Card';
import { SearchInput } from '@/components/ui/SearchInput';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useIsLoaded } from '@/hooks/useIsLoaded';
import { usePatientList } from '@/hooks/usePatientList';
import { usePermissions } from '@/hooks/usePermissions';
import { useRefresh } from '@/hooks/useRefresh';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: ADD_BUTTON_CLEARANCE };

/** Search, filters and rows. `onSelect(patientId)` must be stable, because the rows are memoised. */
export function PatientList({ onSelect }) {
	const { t } = useTranslation();
	const { canView } = usePermissions();
	const { refreshing, onRefresh } = useRefresh();
	const currentDate = useCurrentDate();
	const areEvaluationsLoaded = useIsLoaded('evaluation');
	const listRef = useRef(null);
	const [query, setQuery] = useState('');
	const [selectedFilter, setSelectedFilter] = useState('all');
	const { patientsByFilter, getIndicators } = usePatientList(query);
	const filter = canView('evaluations') ? selectedFilter : 'all';
	const patients = patientsByFilter[filter];

	useEffect(() => {
		listRef.current.scrollToOffset({ offset: 0, animated: false });
	}, [query, filter]);

	function renderRow({ item: patient, index }) {
		return (
			<GroupedCell isFirst={index === 0} isLast={index === patients.length - 1}>
				<PatientRow
					patient={patient}
					currentDate={currentDate}
					onSelect={onSelect}
					{...getIndicators(patient.id)}
				/>
			</GroupedCell>
		);
	}

	function renderEmptyState() {
		if (filter !== 'all' && !areEvaluationsLoaded) return <SkeletonList />;
		return (
			<NoMatchingPatients
				query={query.trim()}
				filter={filter}
				onClearQuery={() => setQuery('')}
				onClearFilter={() => setSelectedFilter('all')}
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
					<PatientFilters
						patientsByFilter={patientsByFilter}
						value={filter}
						onChange={setSelectedFilter}
					/>
				) : null}
			</View>
			<FlashList
				ref={listRef}
				data={patients}
				keyExtractor={(patient) => patient.id}
				renderItem={renderRow}
				ListEmptyComponent={renderEmptyState()}
				contentContainerStyle={CONTENT_STYLE}
				// FlashList would otherwise scroll to keep a row in view when the search widens.
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				refreshing={refreshing}
				onRefresh={onRefresh}
			/>
		</>
	);
}

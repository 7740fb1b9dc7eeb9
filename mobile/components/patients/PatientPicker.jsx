import { searchPatients } from '@curvalis/domain/patients/searchPatients';
import { sortPatients } from '@curvalis/domain/patients/sortPatients';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoMatchingPatients } from '@/components/patients/NoMatchingPatients';
import { PatientAvatar } from '@/components/patients/PatientAvatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchInput } from '@/components/ui/SearchInput';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { GroupedList } from '@/components/ui/VirtualList';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useSpaceRecords } from '@/hooks/records/useSpaceRecords';
import { formatPatientDetails, formatPatientName } from '@/lib/patients/formatPatient';

const LIST_PADDING = 16;

/** A searchable list of the space's patients that fills a Sheet. `onSelect` receives the record. */
export function PatientPicker({ onSelect, autoFocus = false }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const { canView } = usePermissions();
	const currentDate = useCurrentDate();
	const isLoaded = useIsLoaded('patient');
	const patients = useSpaceRecords('patient');
	const listRef = useRef(null);
	const [query, setQuery] = useState('');
	const sortedPatients = useMemo(() => sortPatients(patients), [patients]);
	const matches = useMemo(() => searchPatients(sortedPatients, query), [sortedPatients, query]);

	function changeQuery(text) {
		setQuery(text);
		listRef.current.scrollToOffset({ offset: 0, animated: false });
	}

	function selectPatient(patient) {
		Keyboard.dismiss();
		onSelect(patient);
	}

	function renderRow(patient) {
		return (
			<ListRow
				title={formatPatientName(patient)}
				subtitle={formatPatientDetails(patient, currentDate)}
				leading={<PatientAvatar patient={patient} />}
				hasChevron={false}
				onPress={() => selectPatient(patient)}
			/>
		);
	}

	function renderEmptyState() {
		if (!isLoaded) return <SkeletonList />;
		if (patients.length === 0) {
			return (
				<EmptyState
					icon="people-outline"
					title={t('patients.empty.readOnlyTitle')}
					message={t('patients.picker.emptyMessage')}
				/>
			);
		}
		return (
			<NoMatchingPatients query={query.trim()} filter="all" onClearQuery={() => changeQuery('')} />
		);
	}

	return (
		<View className="flex-1">
			<View className="px-4 pb-2.5 pt-1">
				<SearchInput
					placeholder={t(canView('identity') ? 'patients.search' : 'patients.searchStubs')}
					value={query}
					onChange={changeQuery}
					autoFocus={autoFocus}
				/>
			</View>
			<GroupedList
				ref={listRef}
				data={matches}
				keyExtractor={(patient) => patient.id}
				renderRow={renderRow}
				ListEmptyComponent={renderEmptyState()}
				contentContainerStyle={{
					paddingHorizontal: LIST_PADDING,
					paddingBottom: insets.bottom + LIST_PADDING,
				}}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
			/>
		</View>
	);
}

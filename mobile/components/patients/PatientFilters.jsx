import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';

export function PatientFilters({ patientsByFilter, value, onChange }) {
	const { t } = useTranslation();
	// "High 0" before the evaluations have loaded would be false reassurance.
	const areCountsKnown = useIsLoaded('evaluation');
	const options = Object.entries(patientsByFilter).map(([filter, patients]) => {
		const name = t(`patients.filters.${filter}`);
		return { value: filter, label: areCountsKnown ? `${name} ${patients.length}` : name };
	});

	return (
		<ChipGroup
			isScrollable
			label={t('patients.filters.label')}
			options={options}
			value={value}
			onChange={onChange}
		/>
	);
}

import { ListRow } from '@/components/ui/ListRow';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatTreatmentDetails, formatTreatmentTitle } from '@/lib/formatTreatment';

export function TreatmentRow({ treatment }) {
	const currentDate = useCurrentDate();
	return (
		<ListRow
			title={formatTreatmentTitle(treatment)}
			subtitle={formatTreatmentDetails(treatment, currentDate)}
		/>
	);
}

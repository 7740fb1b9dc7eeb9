import { DATE_ORDERS } from '@curvalis/domain/import/birthDates';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '@/components/ui/Card';
import { RadioRow } from '@/components/ui/RadioRow';
import { Section } from '@/components/ui/Section';
import { formatDate } from '@/lib/formatDate';

/** Asks for the order of day and month with `date`, the file's first ambiguous date. */
export function DateOrderChoice({ date, value, onChange }) {
	const { t } = useTranslation();
	return (
		<Section title={t('patientImport.dates.question', { date: date.text })}>
			<GroupedCard role="radiogroup">
				{DATE_ORDERS.map((order) => (
					<RadioRow
						key={order}
						title={formatDate(date[order])}
						subtitle={t(`patientImport.dates.${order}`)}
						isSelected={order === value}
						onPress={() => onChange(order)}
					/>
				))}
			</GroupedCard>
		</Section>
	);
}

import upperFirst from 'lodash/upperFirst.js';
import { useTranslation } from 'react-i18next';
import { FieldConflicts } from '@/components/conflicts/ConflictMarks';
import { HistoryRow } from '@/components/history/HistoryRow';
import { AllergyCheck } from '@/components/treatments/AllergyCheck';
import { TreatmentByline } from '@/components/treatments/TreatmentByline';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/formatDate';

/** A treatment as a member who may not edit it sees it. */
export function TreatmentDetails({ patient, treatment }) {
	const { t } = useTranslation();
	const { drugName, ingredients, dose, route, frequency, startDate, endDate } = treatment;
	const valuesByField = {
		dose,
		route: upperFirst(route),
		frequency: upperFirst(frequency),
		startDate: formatDate(startDate),
		endDate: endDate ? formatDate(endDate) : t('treatments.form.noEndDate'),
	};
	return (
		<ScrollBody>
			<Text selectable variant="heading" role="heading">
				{upperFirst(drugName)}
			</Text>
			<TreatmentByline treatment={treatment} />
			<FieldConflicts record={treatment} />
			<AllergyCheck patient={patient} treatment={treatment} drug={{ drugName, ingredients }} />

			<GroupedCard>
				{Object.entries(valuesByField).map(([field, value]) => (
					<ListRow
						key={field}
						title={t(`fields.labels.${field}`)}
						value={value || t('fields.notRecorded')}
					/>
				))}
				<HistoryRow entity="treatment" record={treatment} />
			</GroupedCard>
			<Notice tone="neutral" icon="lock-closed-outline" title={t('treatments.details.readOnly')} />
		</ScrollBody>
	);
}

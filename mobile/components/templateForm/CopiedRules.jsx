import {
	listCalculationParts,
	removeAlert,
	removeCalculation,
} from '@curvalis/domain/templates/calculation';
import difference from 'lodash/difference';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useConfirm } from '@/hooks/useConfirm';

/** The formula, subscales and conditional bands that a copy keeps from its original. */
export function CalculationSection({ editor: { values, setItems, setBands, setScoring } }) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const parts = listCalculationParts(values);
	const subscaleLabels = values.scoring.subscales?.map(({ label }) => label).join(', ');
	if (parts.length === 0) return null;

	async function confirmRemoval() {
		const { items, bands, scoring } = removeCalculation(values);
		const removedParts = [
			...parts.map((part) => t(`templateForm.calculation.${part}`)),
			...(bands.length < values.bands.length ? [t('templateForm.calculation.allBands')] : []),
			...difference(values.scoring.alerts, scoring.alerts).map(({ label }) =>
				t('templateForm.calculation.alert', { label }),
			),
		];
		const isConfirmed = await confirm({
			title: t('templateForm.calculation.removeTitle'),
			message: [t('templateForm.calculation.removeMessage'), ...removedParts].join('\n• '),
			confirmLabel: t('templateForm.calculation.removeConfirm'),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		setBands(bands);
		setScoring(scoring);
		setItems(items);
	}

	return (
		<Section
			title={t('templateForm.calculation.title')}
			footnote={t('templateForm.calculation.hint')}
		>
			<GroupedCard>
				{parts.map((part) => (
					<ListRow
						key={part}
						title={t(`templateForm.calculation.${part}`)}
						subtitle={t(`templateForm.calculation.${part}Hint`, { subscaleLabels })}
					/>
				))}
				<ListRow
					tone="destructive"
					title={t('templateForm.calculation.remove')}
					onPress={confirmRemoval}
				/>
			</GroupedCard>
		</Section>
	);
}

/** The alerts that a copy keeps from its original. */
export function AlertsSection({ editor: { values, setScoring } }) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { alerts = [] } = values.scoring;
	if (alerts.length === 0) return null;

	async function confirmRemoval(index) {
		const isConfirmed = await confirm({
			title: t('templateForm.alerts.removeTitle'),
			message: t('templateForm.alerts.removeMessage', { label: alerts[index].label }),
			confirmLabel: t('templateForm.alerts.removeConfirm'),
			isDestructive: true,
		});
		if (isConfirmed) setScoring(removeAlert(values, index));
	}

	return (
		<Section title={t('templateForm.alerts.title')} footnote={t('templateForm.alerts.hint')}>
			<GroupedCard>
				{alerts.map(({ label }, index) => (
					<ListRow
						key={index}
						icon="warning-outline"
						title={label}
						trailing={
							<IconButton
								icon="remove-circle-outline"
								size={22}
								color="destructive"
								label={t('templateForm.alerts.remove', { label })}
								onPress={() => confirmRemoval(index)}
								className="-mr-2.5"
							/>
						}
					/>
				))}
			</GroupedCard>
		</Section>
	);
}

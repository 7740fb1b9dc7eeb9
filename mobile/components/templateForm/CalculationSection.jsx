import { listCalculationParts, removeCalculation } from '@curvalis/domain/templates/calculation';
import difference from 'lodash/difference';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useConfirm } from '@/hooks/ui/useConfirm';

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

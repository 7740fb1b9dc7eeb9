import { isPlainSum } from '@curvalis/domain/templates/calculation';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';

export function ItemSwitches({ itemState: { entry: item, changeEntry }, scoring }) {
	const { t } = useTranslation();
	const needsOneOption = item.type === 'multi' && item.required;
	return (
		<Section footnote={needsOneOption ? t('templateForm.item.requiredMultiHint') : undefined}>
			<GroupedCard>
				<SwitchRow
					title={t('templateForm.item.required')}
					value={item.required}
					onChange={(required) => changeEntry({ required })}
				/>
				{isPlainSum(scoring) && item.type !== 'text' ? (
					<SwitchRow
						title={t('templateForm.item.isScored')}
						value={item.isScored}
						onChange={(isScored) => changeEntry({ isScored })}
					/>
				) : null}
			</GroupedCard>
		</Section>
	);
}

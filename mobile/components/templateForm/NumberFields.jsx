import { changeItemUnit } from '@curvalis/domain/templates/itemEdits';
import { useTranslation } from 'react-i18next';
import { LimitFields } from '@/components/templateForm/LimitFields';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { TextField } from '@/components/ui/TextField';

export function NumberFields({ itemState, isLocked }) {
	const { t } = useTranslation();
	const { entry: item, changeEntry, replaceEntry, getError } = itemState;
	return (
		<>
			<LimitFields entryState={itemState} fields={['min', 'max']} readOnly={isLocked} />
			<TextField
				readOnly={isLocked}
				label={t('templateForm.item.unit')}
				placeholder={t('templateForm.item.unitPlaceholder')}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="done"
				value={item.unit}
				error={getError('unit')}
				onChange={(unit) => replaceEntry(changeItemUnit(item, unit))}
			/>
			{isLocked ? null : (
				<ChoiceField
					isSegmented
					label={t('templateForm.item.precision')}
					options={[
						{ value: true, label: t('templateForm.item.integers') },
						{ value: false, label: t('templateForm.item.decimals') },
					]}
					value={item.isInteger}
					onChange={(isInteger) => changeEntry({ isInteger })}
				/>
			)}
		</>
	);
}

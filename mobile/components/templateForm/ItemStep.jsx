import { ITEM_TYPES } from '@curvalis/domain/schemas/templateParts';
import { getReferencedKeys, isRecordItem, isSummed } from '@curvalis/domain/templates/calculation';
import { changeItemType, hasOptions } from '@curvalis/domain/templates/itemEdits';
import { useTranslation } from 'react-i18next';
import { ItemSwitches } from '@/components/templateForm/ItemSwitches';
import { NumberFields } from '@/components/templateForm/NumberFields';
import { OptionFields } from '@/components/templateForm/OptionFields';
import { StepLayout } from '@/components/templateForm/StepLayout';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useNewItemStep } from '@/hooks/templates/useNewItemStep';
import { useTemplateEntry } from '@/hooks/templates/useTemplateEntry';

/**
 * Returns the key, under `templateForm.item.notices`, of what a copy's scoring means for `item`.
 */
function getNoticeName(item, { formula, subscales }, isReferenced) {
	if (isRecordItem(item)) return 'record';
	if (isReferenced) return 'referenced';
	if (formula) return 'outsideFormula';
	return subscales ? 'outsideSubscales' : null;
}

export function ItemStep({ editor, index, newEntry, onOpenStep, onClose }) {
	const { t } = useTranslation();
	const { values, setItems: setEntries } = editor;
	const itemState = useTemplateEntry({ editor, field: 'items', setEntries, index, newEntry });
	const { entry: item, changeEntry, getError, submitEntry } = itemState;
	const openNewItem = useNewItemStep(values.items, onOpenStep);
	const isReferenced = getReferencedKeys(values).has(item.key);
	const isLocked = isReferenced || isRecordItem(item);
	const noticeName = getNoticeName(item, values.scoring, isReferenced);
	const yesNoLabels = t('templateForm.yesNo', { returnObjects: true });

	return (
		<StepLayout
			title={t('templateForm.item.title', { position: index + 1 })}
			backLabel={t('templateForm.tabs.items')}
			hasErrors={itemState.hasErrors}
			onBack={onClose}
			onDone={() => submitEntry(onClose)}
		>
			{noticeName ? (
				<Notice
					icon={isLocked ? 'lock-closed-outline' : undefined}
					title={t(`templateForm.item.notices.${noticeName}`)}
				/>
			) : null}
			<TextField
				multiline
				autoFocus={Boolean(newEntry)}
				readOnly={isRecordItem(item)}
				label={t('templateForm.item.label')}
				value={item.label}
				error={getError('label')}
				onChange={(label) => changeEntry({ label })}
				returnKeyType="done"
				submitBehavior="blurAndSubmit"
				inputClassName="min-h-16"
			/>
			{isLocked ? null : (
				<ChoiceField
					label={t('templateForm.item.type')}
					options={ITEM_TYPES.map((value) => ({ value, label: t(`templateForm.types.${value}`) }))}
					value={item.type}
					onChange={(type) => changeEntry(changeItemType(item, type, yesNoLabels))}
				/>
			)}
			{hasOptions(item) ? (
				<OptionFields
					itemState={itemState}
					isLocked={isLocked}
					showsPoints={isSummed(item, values.scoring)}
				/>
			) : null}
			{item.type === 'number' ? <NumberFields itemState={itemState} isLocked={isLocked} /> : null}
			{isReferenced ? null : <ItemSwitches itemState={itemState} scoring={values.scoring} />}
			<TextField
				multiline
				label={t('templateForm.item.help')}
				placeholder={t('templateForm.item.helpPlaceholder')}
				value={item.help}
				error={getError('help')}
				onChange={(help) => changeEntry({ help })}
				inputClassName="min-h-16"
			/>
			{newEntry && openNewItem ? (
				<Button
					variant="secondary"
					icon="add"
					label={t('templateForm.item.addNext')}
					onPress={() => submitEntry(openNewItem)}
					className="mt-1.5"
				/>
			) : null}
		</StepLayout>
	);
}

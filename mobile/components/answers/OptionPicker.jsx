import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceInput } from '@/components/answers/ChoiceInput';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { PickerField } from '@/components/ui/PickerField';

/** The answer to a single item, as a field that opens its options in a dialog. */
export function OptionPicker({ item, input, errorCode, showsPoints, onChange }) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);

	function selectOption(optionIndex) {
		setIsOpen(false);
		onChange(optionIndex);
	}

	return (
		<>
			<PickerField
				isLabelHidden
				label={item.label}
				valueLabel={item.options[input]?.label}
				placeholder={t('evaluations.item.choose')}
				error={errorCode && t(`evaluations.errors.${errorCode}`)}
				onPress={() => setIsOpen(true)}
			/>
			<BottomDialog title={item.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<ChoiceInput item={item} input={input} showsPoints={showsPoints} onChange={selectOption} />
			</BottomDialog>
		</>
	);
}

import { ChoiceInput } from '@/components/answers/ChoiceInput';
import { FreeTextInput } from '@/components/answers/FreeTextInput';
import { NumberInput } from '@/components/answers/NumberInput';

const INPUT_COMPONENTS = {
	single: ChoiceInput,
	multi: ChoiceInput,
	yesno: ChoiceInput,
	number: NumberInput,
	text: FreeTextInput,
};

/** The control that answers `item`. With `isCheckIn` it is the larger one that a patient uses. */
export function ItemInput({ item, ...props }) {
	const TypeInput = INPUT_COMPONENTS[item.type];
	return <TypeInput item={item} {...props} />;
}

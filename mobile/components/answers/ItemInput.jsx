import { isSiteItem } from '@curvalis/domain/evaluations/site';
import { ChoiceInput } from '@/components/answers/ChoiceInput';
import { FreeTextInput } from '@/components/answers/FreeTextInput';
import { NumberInput } from '@/components/answers/NumberInput';
import { OptionPicker } from '@/components/answers/OptionPicker';

const MAX_LISTED_SITE_COUNT = 8;
const INPUT_COMPONENTS = {
	single: ChoiceInput,
	multi: ChoiceInput,
	yesno: ChoiceInput,
	number: NumberInput,
	text: FreeTextInput,
};

function hasManySites(item) {
	return isSiteItem(item) && item.type === 'single' && item.options.length > MAX_LISTED_SITE_COUNT;
}

/** The control that answers `item`. With `isCheckIn` it is the larger one that a patient uses. */
export function ItemInput({ item, ...props }) {
	const TypeInput =
		hasManySites(item) && !props.isCheckIn ? OptionPicker : INPUT_COMPONENTS[item.type];
	return <TypeInput item={item} {...props} />;
}

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

/** A labelled single choice, shown as chips or, with `isSegmented`, as a segmented control. */
export function ChoiceField({
	label,
	options,
	value,
	onChange,
	isSegmented = false,
	...fieldProps
}) {
	const Control = isSegmented ? SegmentedControl : ChipGroup;
	return (
		<Field label={label} {...fieldProps}>
			<Control label={label} options={options} value={value} onChange={onChange} />
		</Field>
	);
}

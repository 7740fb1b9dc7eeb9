import upperFirst from 'lodash/upperFirst.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';

const OTHER = 'other';

/** `value` is free text. The chips fill in the usual ones. */
export function FrequencyField({ label, value, onChange, ...fieldProps }) {
	const { t } = useTranslation();
	const frequencies = t('treatments.frequencies', { returnObjects: true });
	const [isOther, setIsOther] = useState(value !== '' && !frequencies.includes(value));
	const options = [
		...frequencies.map((frequency) => ({ value: frequency, label: upperFirst(frequency) })),
		{ value: OTHER, label: t('common.otherOption') },
	];
	const selectedOption = isOther ? OTHER : value;

	function selectOption(option) {
		if (option === selectedOption) return;
		setIsOther(option === OTHER);
		onChange(option === OTHER ? '' : option);
	}

	return (
		<Field label={label} {...fieldProps}>
			<ChipGroup label={label} options={options} value={selectedOption} onChange={selectOption} />
			{isOther ? (
				<Input
					aria-label={t('treatments.form.otherFrequency')}
					placeholder={t('treatments.form.otherFrequencyPlaceholder')}
					value={value}
					onChangeText={onChange}
					hasError={Boolean(fieldProps.error)}
					autoFocus={value === ''}
					autoCapitalize="none"
					returnKeyType="done"
				/>
			) : null}
		</Field>
	);
}

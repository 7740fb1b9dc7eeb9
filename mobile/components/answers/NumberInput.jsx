import { isTypedNumber, listInputUnits } from '@curvalis/domain/evaluations/answerInputs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SIGNED_KEYBOARD_TYPE } from '@/constants/keyboard';
import { usePreference } from '@/hooks/account/usePreference';
import {
	formatInputRange,
	formatInputText,
	formatInterpretation,
	formatNumberError,
} from '@/lib/evaluations/formatNumberInput';
import { showErrorToast } from '@/lib/toast';

const NUMBER_PREFIX_PATTERN = /^[-+]?[.,]?$/;

function getKeyboardType(item) {
	if ((item.min ?? -Infinity) < 0) return SIGNED_KEYBOARD_TYPE;
	return item.isInteger ? 'number-pad' : 'decimal-pad';
}

/** Returns whether more digits could make `text` valid, as "1" on the way to "164". */
function isUnfinishedNumber(text, errorCode) {
	if (errorCode === 'invalid_number') return NUMBER_PREFIX_PATTERN.test(text);
	return errorCode === 'below_min';
}

/** Returns the unit to show and its setter. The choice is remembered for the same measurement. */
function useInputUnit(item, input) {
	const [preferredUnit, setPreferredUnit] = usePreference(`inputUnit/${item.key}/${item.unit}`);
	const defaultUnit = listInputUnits(item).includes(preferredUnit) ? preferredUnit : item.unit;
	return [isTypedNumber(input) ? input.unit : defaultUnit, setPreferredUnit];
}

/** Changing the unit keeps the digits of a typed number, and converts a prefilled or saved one. */
export function NumberInput({ ref, item, input, errorCode, isCheckIn, onChange, onNext }) {
	const { t } = useTranslation();
	const [isFocused, setIsFocused] = useState(false);
	const [unit, setPreferredUnit] = useInputUnit(item, input);
	const units = listInputUnits(item);
	const text = formatInputText(item, input, unit);
	const hasError = Boolean(errorCode) && !(isFocused && isUnfinishedNumber(text, errorCode));

	function changeUnit(newUnit) {
		// A patient's choice must not become the practitioner's default unit.
		if (!isCheckIn) setPreferredUnit(newUnit).catch(showErrorToast);
		if (isCheckIn || isTypedNumber(input)) onChange({ text, unit: newUnit });
	}

	return (
		<Field
			className="mt-0"
			error={hasError ? formatNumberError(item, errorCode, unit) : undefined}
			hint={formatInterpretation(item, input)}
		>
			<View className="flex-row flex-wrap items-center gap-x-2.5">
				<Input
					ref={ref}
					aria-label={item.label}
					accessibilityHint={unit}
					value={text}
					placeholder={formatInputRange(item, unit)}
					hasError={hasError}
					keyboardType={getKeyboardType(item)}
					returnKeyType={onNext ? 'next' : 'done'}
					submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
					autoComplete="off"
					autoCorrect={false}
					selectTextOnFocus={Number.isFinite(input)}
					onChangeText={(newText) => onChange({ text: newText, unit })}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					onSubmitEditing={onNext}
					className={isCheckIn ? 'min-h-16 w-32 grow text-[24px]' : 'w-32 grow'}
				/>
				{units.length > 1 ? (
					<SegmentedControl
						label={t('evaluations.item.unit', { label: item.label })}
						options={units.map((value) => ({ value, label: value }))}
						value={unit}
						onChange={changeUnit}
						className="max-w-full"
					/>
				) : null}
				{units.length === 1 && unit ? (
					<Text className={twMerge('min-w-12 text-muted-foreground', isCheckIn && 'text-xl')}>
						{unit}
					</Text>
				) : null}
			</View>
		</Field>
	);
}

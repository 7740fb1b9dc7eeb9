import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { SIGNED_KEYBOARD_TYPE } from '@/constants/keyboard';

/** `ref` is the label's input, and its return key calls `onNext`. */
export function OptionRow({
	ref,
	option,
	position,
	showsPoints,
	isLabelLocked,
	arePointsLocked,
	labelError,
	pointsError,
	onChange,
	onNext,
	onRemove,
}) {
	const { t } = useTranslation();
	const name = t('templateForm.options.label', { position });
	const error = labelError ?? pointsError;
	return (
		<>
			<View className="flex-row items-center gap-1.5">
				<Input
					ref={ref}
					aria-label={name}
					placeholder={name}
					readOnly={isLabelLocked}
					value={option.label}
					hasError={Boolean(labelError)}
					returnKeyType={onNext ? 'next' : 'done'}
					submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
					onSubmitEditing={onNext}
					onChangeText={(label) => onChange({ ...option, label })}
					className="min-w-0 flex-1"
				/>
				{showsPoints ? (
					<Input
						aria-label={t('templateForm.options.points', { position })}
						placeholder={option.points === null ? t('templateForm.options.notApplicable') : ''}
						readOnly={arePointsLocked}
						value={option.points ?? ''}
						hasError={Boolean(pointsError)}
						keyboardType={SIGNED_KEYBOARD_TYPE}
						returnKeyType="done"
						autoCorrect={false}
						selectTextOnFocus
						onChangeText={(points) => onChange({ ...option, points })}
						className="w-16 px-1 text-center font-semibold"
					/>
				) : null}
				{onRemove ? (
					<IconButton
						icon="remove-circle-outline"
						size={22}
						color="muted-foreground"
						label={t('templateForm.options.remove', { position })}
						onPress={onRemove}
						className="-ml-1.5 -mr-2.5"
					/>
				) : null}
			</View>
			{error ? <FieldError message={error} /> : null}
		</>
	);
}

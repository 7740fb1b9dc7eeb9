import { appendAllergies } from '@curvalis/domain/patients/patientAllergies';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { getValidationMessage } from '@/lib/errorMessages';

function AllergyChip({ allergy, onRemove }) {
	const { t } = useTranslation();
	return (
		<View className="max-w-full flex-row items-center rounded-3xl bg-destructive-surface pl-4">
			<Text className="shrink py-2 font-medium text-destructive">{allergy}</Text>
			<IconButton
				icon="close"
				size={18}
				color="destructive"
				label={t('patients.form.removeAllergy', { allergy })}
				onPress={onRemove}
			/>
		</View>
	);
}

/**
 * Edits the form values `allergies`, `allergyText` and `hasNoKnownAllergies`. "No known allergies"
 * is offered only while no allergy is entered, so choosing it can never erase one.
 */
export function AllergyField({ control }) {
	const { t } = useTranslation();
	const {
		field: { ref, value: allergies, onChange: setAllergies },
		fieldState,
	} = useController({ control, name: 'allergies' });
	const { value: text, onChange: setText } = useController({ control, name: 'allergyText' }).field;
	const { value: hasNoKnownAllergies, onChange: setHasNoKnownAllergies } = useController({
		control,
		name: 'hasNoKnownAllergies',
	}).field;
	// The error is a sparse array when entries are invalid, and an object when the list is.
	const error = [fieldState.error].flat().find(Boolean);

	function addTypedAllergies() {
		setAllergies(appendAllergies(allergies, text));
		setText('');
	}

	function removeAllergy(removedAllergy) {
		setAllergies(allergies.filter((allergy) => allergy !== removedAllergy));
	}

	return (
		<Field
			label={t('fields.labels.allergies')}
			error={error && getValidationMessage(error.message)}
		>
			<View className="flex-row items-center gap-2.5">
				<Input
					ref={ref}
					aria-label={t('fields.labels.allergies')}
					placeholder={t('patients.form.allergyPlaceholder')}
					value={text}
					onChangeText={setText}
					onSubmitEditing={addTypedAllergies}
					submitBehavior="submit"
					autoCapitalize="none"
					autoCorrect={false}
					hasError={Boolean(error)}
					className="min-w-0 flex-1"
				/>
				<IconButton
					icon="add"
					label={t('patients.form.addAllergy')}
					disabled={text.trim() === ''}
					onPress={addTypedAllergies}
					className="rounded-xl bg-tint-surface"
				/>
			</View>
			{allergies.length > 0 ? (
				<View className="mt-0.5 flex-row flex-wrap gap-2">
					{allergies.map((allergy) => (
						<AllergyChip key={allergy} allergy={allergy} onRemove={() => removeAllergy(allergy)} />
					))}
				</View>
			) : null}
			{allergies.length === 0 && text.trim() === '' ? (
				<ChipGroup
					label={t('patients.form.allergyStatus')}
					options={[
						{ value: false, label: t('fields.notRecorded') },
						{ value: true, label: t('patients.allergies.noneKnown') },
					]}
					value={hasNoKnownAllergies}
					onChange={setHasNoKnownAllergies}
				/>
			) : null}
		</Field>
	);
}

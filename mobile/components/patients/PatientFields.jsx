import { SEXES } from '@curvalis/domain/schemas/patient';
import { useTranslation } from 'react-i18next';
import { AllergyField } from '@/components/patients/AllergyField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormField } from '@/components/ui/FormField';
import { TypedDateField } from '@/components/ui/TypedDateField';

// Autofill would offer the practitioner's own name, and autocorrect would alter the patient's.
const NAME_INPUT_PROPS = {
	autoCapitalize: 'words',
	autoComplete: 'off',
	autoCorrect: false,
	returnKeyType: 'next',
	submitBehavior: 'submit',
};

export function PatientFields({ form, autoFocus }) {
	const { t } = useTranslation();
	const { control } = form;
	return (
		<>
			<FormField
				control={control}
				name="lastName"
				label={t('fields.labels.lastName')}
				autoFocus={autoFocus}
				onSubmitEditing={() => form.setFocus('firstName')}
				{...NAME_INPUT_PROPS}
			/>
			<FormField
				control={control}
				name="firstName"
				label={t('fields.labels.firstName')}
				onSubmitEditing={() => form.setFocus('birthDate')}
				{...NAME_INPUT_PROPS}
			/>
			<FormField
				control={control}
				name="birthDate"
				as={TypedDateField}
				label={t('fields.labels.birthDate')}
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus('recordNumber')}
			/>
			<FormField
				control={control}
				name="sex"
				as={ChoiceField}
				isSegmented
				label={t('fields.labels.sex')}
				options={SEXES.map((sex) => ({ value: sex, label: t(`patients.sex.${sex}`) }))}
			/>
			<FormField
				control={control}
				name="recordNumber"
				label={t('fields.labels.recordNumber')}
				placeholder={t('common.optional')}
				autoCapitalize="characters"
				autoCorrect={false}
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus('allergies')}
			/>
			<AllergyField control={control} />
			<FormField
				control={control}
				name="contacts"
				label={t('fields.labels.contacts')}
				placeholder={t('patients.form.contactsPlaceholder')}
				multiline
			/>
		</>
	);
}

import { MAX_DISPLAY_NAME_LENGTH, PROFESSIONS } from '@curvalis/domain/schemas/user';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormField } from '@/components/ui/FormField';

export function ProfileFields({ control, onSubmit }) {
	const { t } = useTranslation();
	return (
		<>
			<FormField
				control={control}
				name="displayName"
				label={t('accounts.profile.displayName')}
				placeholder={t('accounts.profile.displayNamePlaceholder')}
				hint={t('accounts.profile.displayNameHint')}
				maxLength={MAX_DISPLAY_NAME_LENGTH}
				autoComplete="name"
				autoCapitalize="words"
				autoCorrect={false}
				returnKeyType="done"
				onSubmitEditing={() => onSubmit()}
			/>
			<FormField
				control={control}
				name="profession"
				as={ChoiceField}
				label={t('accounts.profile.profession')}
				options={PROFESSIONS.map((value) => ({ value, label: t(`accounts.professions.${value}`) }))}
			/>
		</>
	);
}

import { MAX_SPACE_NAME_LENGTH } from '@curvalis/domain/schemas/space';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';

export function SpaceNameField(props) {
	const { t } = useTranslation();
	return (
		<FormField
			autoFocus
			name="name"
			label={t('spaces.form.name')}
			maxLength={MAX_SPACE_NAME_LENGTH}
			autoCapitalize="words"
			returnKeyType="done"
			{...props}
		/>
	);
}

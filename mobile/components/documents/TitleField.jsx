import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';

export function TitleField(props) {
	const { t } = useTranslation();
	return (
		<FormField
			name="title"
			label={t('fields.labels.title')}
			placeholder={t('documents.form.titlePlaceholder')}
			autoComplete="off"
			returnKeyType="done"
			selectTextOnFocus
			{...props}
		/>
	);
}

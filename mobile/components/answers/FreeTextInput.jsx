import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';

export function FreeTextInput({ ref, item, input, errorCode, onChange }) {
	const { t } = useTranslation();
	return (
		<TextField
			ref={ref}
			multiline
			aria-label={item.label}
			value={input}
			error={errorCode && t(`evaluations.errors.${errorCode}`)}
			onChange={onChange}
			className="mt-0"
			inputClassName="min-h-20"
		/>
	);
}

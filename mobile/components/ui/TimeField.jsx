import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { parseTypedTime } from '@/lib/typedTime';

/** A 24-hour time typed on the number pad; `value` is HH:mm once complete. */
export function TimeField({ onChange, ...props }) {
	const { t } = useTranslation();
	return (
		<TextField
			placeholder={t('common.timePlaceholder')}
			keyboardType="number-pad"
			returnKeyType="done"
			selectTextOnFocus
			onChange={(text) => onChange(parseTypedTime(text))}
			{...props}
		/>
	);
}

import { isValid, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { formatDate } from '@/lib/formatDate';
import { formatTypedDate, parseTypedDate } from '@/lib/typedDate';

/**
 * A date typed on the number pad; `value` is YYYY-MM-DD once complete. The hint spells out the
 * month, so that a swapped day and month is noticed.
 */
export function TypedDateField({ value, onChange, ...props }) {
	const { t } = useTranslation();
	const isComplete = Boolean(value?.includes('-')) && isValid(parseISO(value));
	return (
		<TextField
			placeholder={t('common.datePlaceholder')}
			keyboardType="number-pad"
			returnKeyType="done"
			hint={isComplete ? formatDate(value) : undefined}
			value={formatTypedDate(value ?? '')}
			onChange={(text) => onChange(parseTypedDate(text))}
			{...props}
		/>
	);
}

import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';

// The keyboard's suggestions include words that it learnt from other patients' records.
const NO_SUGGESTION_PROPS = { autoComplete: 'off', autoCorrect: false, spellCheck: false };

export function FreeTextInput({ ref, item, input, errorCode, isCheckIn, onChange }) {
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
			inputClassName={isCheckIn ? 'min-h-32 text-[20px]' : 'min-h-20'}
			{...(isCheckIn && NO_SUGGESTION_PROPS)}
		/>
	);
}

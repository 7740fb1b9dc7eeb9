import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import { SIGNED_KEYBOARD_TYPE } from '@/constants/keyboard';

/** The lower and upper limit `fields` of `entryState`, the result of `useTemplateEntry`. */
export function LimitFields({ entryState: { entry, changeEntry, getError }, fields, readOnly }) {
	const { t } = useTranslation();
	return (
		<View className="flex-row gap-2.5">
			{fields.map((field) => (
				<TextField
					key={field}
					readOnly={readOnly}
					label={t(`templateForm.limits.${field}`)}
					placeholder={t('templateForm.limits.none')}
					keyboardType={SIGNED_KEYBOARD_TYPE}
					returnKeyType="done"
					autoCorrect={false}
					selectTextOnFocus
					value={entry[field]}
					error={getError(field)}
					onChange={(text) => changeEntry({ [field]: text })}
					className="flex-1"
				/>
			))}
		</View>
	);
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/hooks/ui/useTheme';

export function SearchInput({ placeholder, value, onChange, ...props }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View
			className={twMerge(
				'flex-row items-center gap-2 rounded-xl border bg-card pl-3.5',
				isFocused ? 'border-tint' : 'border-card',
			)}
		>
			<Icon name="search" size={18} />
			<TextInput
				role="searchbox"
				aria-label={placeholder}
				placeholder={placeholder}
				placeholderTextColor={colors['muted-foreground']}
				cursorColor={colors.tint}
				selectionHandleColor={colors.tint}
				value={value}
				onChangeText={onChange}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="search"
				className="min-h-11 min-w-0 flex-1 text-[16px] text-foreground"
				{...props}
			/>
			{value ? (
				<IconButton
					icon="close-circle"
					size={18}
					color="muted-foreground"
					label={t('common.clearSearch')}
					onPress={() => onChange('')}
				/>
			) : null}
		</View>
	);
}

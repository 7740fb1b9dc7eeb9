import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/hooks/useTheme';

export function SearchInput({ placeholder, value, onChange, ...props }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	return (
		<View className="flex-row items-center gap-2 rounded-xl bg-card pl-3.5">
			<Icon name="search" size={18} />
			<TextInput
				role="searchbox"
				aria-label={placeholder}
				placeholder={placeholder}
				placeholderTextColor={colors['muted-foreground']}
				value={value}
				onChangeText={onChange}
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

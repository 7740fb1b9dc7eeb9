import { Switch } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/hooks/useTheme';

export function SwitchRow({ title, subtitle, value, onChange }) {
	const { colors } = useTheme();
	return (
		<ListRow
			title={title}
			subtitle={subtitle}
			trailing={
				<Switch
					aria-label={title}
					value={value}
					onValueChange={onChange}
					trackColor={{ false: colors['muted-foreground'], true: colors.primary }}
					thumbColor={colors['primary-foreground']}
				/>
			}
		/>
	);
}

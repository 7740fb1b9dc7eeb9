import { Switch } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/hooks/ui/useTheme';

/** The whole row is the touch target. A screen reader and a keyboard use the switch itself. */
export function SwitchRow({ title, subtitle, value, onChange }) {
	const { colors } = useTheme();
	return (
		<ListRow
			title={title}
			subtitle={subtitle}
			role="none"
			accessible={false}
			tabIndex={-1}
			hasChevron={false}
			onPress={() => onChange(!value)}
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

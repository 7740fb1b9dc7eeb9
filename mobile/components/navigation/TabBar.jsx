import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useServices } from '@/hooks/useServices';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';

const TABS = [
	{ name: 'patients', icon: 'people' },
	{ name: 'calendar', icon: 'calendar', section: 'calendar' },
	{ name: 'scores', icon: 'clipboard' },
	{ name: 'more', icon: 'grid' },
];
// Four labels share one line. On iOS, a long press shows a label at full size.
const MAX_FONT_SCALE = 1.4;

function Tab({ name, icon, isSelected, onPress }) {
	const { t } = useTranslation();
	const { isWide } = useWindowLayout();
	const label = t(`navigation.tabs.${name}`);
	return (
		<Pressable
			role="tab"
			aria-label={label}
			aria-selected={isSelected}
			accessibilityShowsLargeContentViewer
			accessibilityLargeContentTitle={label}
			onPress={onPress}
			className={twMerge(
				'min-h-14 flex-1 items-center justify-center gap-x-2 gap-y-0.5 py-1 active:opacity-60',
				isWide && 'flex-row',
			)}
		>
			<Icon
				name={isSelected ? icon : `${icon}-outline`}
				size={24}
				color={isSelected ? 'tint' : 'muted-foreground'}
			/>
			<Text
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				className={twMerge(
					'font-medium',
					!isWide && 'text-[11px] leading-[14px]',
					isSelected ? 'text-tint' : 'text-muted-foreground',
				)}
			>
				{label}
			</Text>
		</Pressable>
	);
}

/**
 * The tabs of a space. A record lies above the tab navigator, and shows its own in a wide window.
 */
export function TabBar({ selectedName, onSelect }) {
	const { haptics } = useServices();
	const { canView } = usePermissions();
	const insets = useSafeAreaInsets();

	function selectTab(name) {
		haptics.notifySelection();
		onSelect(name);
	}

	return (
		<View
			className="border-t border-border bg-background"
			style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
		>
			<View role="tablist" className="w-full max-w-readable flex-row self-center">
				{TABS.filter(({ section }) => !section || canView(section)).map(({ name, icon }) => (
					<Tab
						key={name}
						name={name}
						icon={icon}
						isSelected={name === selectedName}
						onPress={() => selectTab(name)}
					/>
				))}
			</View>
		</View>
	);
}

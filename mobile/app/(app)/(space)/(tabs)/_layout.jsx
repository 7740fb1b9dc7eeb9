import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { usePermissions } from '@/hooks/usePermissions';
import { useResumePhotoRequest } from '@/hooks/usePhotoRequest';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

const TAB_BAR_HEIGHT = 56;

export default function TabsLayout() {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { haptics } = useServices();
	const { canView } = usePermissions();
	const insets = useSafeAreaInsets();
	useResumePhotoRequest();

	function getTabOptions(name, icon) {
		return {
			title: t(`navigation.tabs.${name}`),
			tabBarAccessibilityLabel: t(`navigation.tabs.${name}`),
			tabBarIcon: ({ focused }) => (
				<Icon
					name={focused ? icon : `${icon}-outline`}
					size={24}
					color={focused ? 'tint' : 'muted-foreground'}
				/>
			),
		};
	}

	return (
		<Tabs
			screenListeners={{ tabPress: () => haptics.notifySelection() }}
			screenOptions={{
				headerShown: false,
				tabBarActiveTintColor: colors.tint,
				tabBarInactiveTintColor: colors['muted-foreground'],
				tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
				tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
			}}
		>
			<Tabs.Screen name="patients" options={getTabOptions('patients', 'people')} />
			<Tabs.Screen
				name="calendar"
				options={{
					...getTabOptions('calendar', 'calendar'),
					href: canView('calendar') ? undefined : null,
				}}
			/>
			<Tabs.Screen name="scores" options={getTabOptions('scores', 'clipboard')} />
			<Tabs.Screen name="more" options={getTabOptions('more', 'grid')} />
		</Tabs>
	);
}

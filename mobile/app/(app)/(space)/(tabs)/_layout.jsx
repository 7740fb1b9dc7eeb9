import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/navigation/TabBar';
import { useResumePhotoRequest } from '@/hooks/documents/usePhotoRequest';

function renderTabBar({ state, navigation }) {
	return (
		<TabBar
			selectedName={state.routes[state.index].name}
			// Merging keeps the tab's parameters, such as the calendar's date.
			onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
		/>
	);
}

export default function TabsLayout() {
	useResumePhotoRequest();
	return (
		<Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
			{/* Listed first, so that Android's back button returns to it. */}
			<Tabs.Screen name="patients" />
		</Tabs>
	);
}

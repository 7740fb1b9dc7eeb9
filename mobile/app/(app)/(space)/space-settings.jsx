import { SpaceSettingsScreen } from '@/components/sharing/SpaceSettingsScreen';

export default function SpaceSettingsRoute() {
	return <SpaceSettingsScreen />;
}

import { SpacesScreen } from '@/components/spaces/SpacesScreen';

export default function SpacesRoute() {
	return <SpacesScreen />;
}

import { SpaceForm } from '@/components/spaces/SpaceForm';

export default function SpaceFormRoute() {
	return <SpaceForm />;
}

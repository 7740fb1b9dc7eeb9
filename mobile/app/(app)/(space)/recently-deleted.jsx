import { RecentlyDeletedScreen } from '@/components/deletion/RecentlyDeletedScreen';

export default function RecentlyDeletedRoute() {
	return <RecentlyDeletedScreen />;
}

import { ProfileSetupScreen } from '@/components/account/ProfileSetupScreen';

export default function ProfileSetupRoute() {
	return <ProfileSetupScreen />;
}

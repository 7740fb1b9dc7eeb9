import { ProfileForm } from '@/components/account/ProfileForm';

export default function ProfileFormRoute() {
	return <ProfileForm />;
}

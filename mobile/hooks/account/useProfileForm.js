import { profileSchema } from '@curvalis/domain/schemas/user';
import { updateProfile } from '@/api/userApi';
import { useApi } from '@/hooks/useApi';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/account/useSession';

/** A `useSchemaForm` that saves the signed-in user's profile, then calls `onSaved`. */
export function useProfileForm({ onSaved } = {}) {
	const api = useApi();
	const { haptics } = useServices();
	const { user, updateUser } = useSession();

	return useSchemaForm({
		schema: profileSchema,
		defaultValues: { displayName: user.displayName ?? '', profession: user.profession },
		async onSubmit(profile) {
			await updateUser(await updateProfile(api, profile));
			haptics.notifySuccess();
			onSaved?.();
		},
	});
}

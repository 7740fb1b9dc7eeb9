import {
	canDeletePatient,
	canEdit,
	canView,
	canViewAllergies,
} from '@curvalis/domain/permissions/permissions';
import { useMemo } from 'react';

import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';

/** Returns what the user may do in the current space: nothing, when there is none. */
export function usePermissions() {
	const space = useCurrentSpace();
	return useMemo(
		() => ({
			canView: (section) => space !== null && canView(space, section),
			canEdit: (section) => space !== null && space.isWritable && canEdit(space, section),
			canViewAllergies: space !== null && canViewAllergies(space),
			canDeletePatient: space !== null && space.isWritable && canDeletePatient(space),
			isOwner: space?.role === 'owner',
		}),
		[space],
	);
}

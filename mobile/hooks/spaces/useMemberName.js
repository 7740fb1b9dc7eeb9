import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';

/** Returns `getMemberName(userId)` for the current space. */
export function useMemberName() {
	const { t } = useTranslation();
	const members = useCurrentSpace()?.members;
	return useCallback(
		(userId) =>
			members?.find((member) => member.userId === userId)?.displayName ?? t('common.formerMember'),
		[members, t],
	);
}

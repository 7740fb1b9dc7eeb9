import { useTranslation } from 'react-i18next';
import { MemberAccessForm } from '@/components/sharing/MemberAccessForm';
import { EmptyState, UnloadedState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useMembers } from '@/hooks/spaces/useMembers';

export function MemberAccessSheet({ space, userId }) {
	const { t } = useTranslation();
	const { members, error, refetch } = useMembers(space.id);
	const member = members?.find((item) => item.userId === userId && item.role !== 'owner');

	if (member) {
		// The key restarts the form when the stored access changes, so a save never restores stale rights.
		const accessKey = JSON.stringify([userId, member.role, member.permissions]);
		return <MemberAccessForm key={accessKey} space={space} member={member} />;
	}

	function renderState() {
		if (members) {
			return (
				<EmptyState
					icon="person-outline"
					tone="neutral"
					title={t('sharing.access.missing.title')}
					message={t('sharing.access.missing.message')}
				/>
			);
		}
		return <UnloadedState error={error} onRetry={refetch} rowCount={7} />;
	}

	return (
		<Sheet title={t('sharing.access.title')} subtitle={space.name}>
			<ScrollBody>{renderState()}</ScrollBody>
		</Sheet>
	);
}

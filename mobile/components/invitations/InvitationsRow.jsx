import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useReceivedInvitations } from '@/hooks/spaces/useReceivedInvitations';

export function InvitationsRow() {
	const { t } = useTranslation();
	const { pendingCount } = useReceivedInvitations();
	return (
		<ListRow
			icon="mail-outline"
			title={t('invitations.title')}
			trailing={pendingCount > 0 ? <Badge label={String(pendingCount)} /> : null}
			onPress={() => router.navigate('/invitations')}
		/>
	);
}

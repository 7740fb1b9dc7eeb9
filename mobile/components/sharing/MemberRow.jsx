import { useTranslation } from 'react-i18next';
import { RoleBadge } from '@/components/spaces/RoleBadge';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/hooks/account/useSession';
import { formatAccessSummary, formatMemberName, formatProfession } from '@/lib/spaces/formatMember';

/** `member` has `permissions` only in the list that the owner loads from the server. */
export function MemberRow({ member, onPress }) {
	const { t } = useTranslation();
	const { user } = useSession();
	const name = formatMemberName(member);
	return (
		<ListRow
			leading={<Avatar name={member.displayName} />}
			title={member.userId === user.id ? t('sharing.members.you', { name }) : name}
			subtitle={member.permissions ? formatAccessSummary(member) : formatProfession(member)}
			trailing={<RoleBadge role={member.role} />}
			onPress={onPress}
		/>
	);
}

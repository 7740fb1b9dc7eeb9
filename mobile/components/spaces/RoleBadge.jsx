import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

export function RoleBadge({ role }) {
	const { t } = useTranslation();
	return <Badge label={t(`spaces.roles.${role}`)} tone={role === 'owner' ? 'tint' : 'neutral'} />;
}

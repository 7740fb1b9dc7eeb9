import { useTranslation } from 'react-i18next';
import { removePasskey } from '@/api/passkeyApi';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useRevocation } from '@/hooks/account/useRevocation';
import { useServices } from '@/hooks/useServices';
import { formatDate, formatDateTime } from '@/lib/formatDate';

export function PasskeyRow({ passkey, reloadList }) {
	const { t } = useTranslation();
	const { clock } = useServices();
	const name = passkey.name ?? t('security.passkeys.unnamed');
	const { confirmRevocation, isRevoking } = useRevocation({
		textKey: 'security.passkeys.remove',
		name,
		revokeAccess: (api) => removePasskey(api, passkey.id),
		reloadList,
	});
	const details = [
		passkey.lastUsedAt
			? t('security.passkeys.lastUsedAt', { date: formatDateTime(passkey.lastUsedAt, clock.now()) })
			: t('security.passkeys.neverUsed'),
		t('security.passkeys.createdAt', { date: formatDate(passkey.createdAt) }),
	];

	return (
		<ListRow
			leading={<Avatar icon="key" />}
			title={name}
			subtitle={details.join('\n')}
			trailing={
				isRevoking ? (
					<Spinner color="destructive" />
				) : (
					<IconButton
						icon="trash-outline"
						size={22}
						color="destructive"
						label={t('security.passkeys.remove.label', { name })}
						onPress={confirmRevocation}
						className="-mr-2"
					/>
				)
			}
		/>
	);
}

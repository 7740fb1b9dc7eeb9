import { useTranslation } from 'react-i18next';
import { revokeSession } from '@/api/sessionApi';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useRevocation } from '@/hooks/account/useRevocation';
import { useServices } from '@/hooks/useServices';
import { formatDate, formatDateTime } from '@/lib/formatDate';

const TABLET_NAME_PATTERN = /\b(ipad|tab|tablet)\b/i;

function SignOutButton({ sessionId, name, reloadList }) {
	const { t } = useTranslation();
	const { confirmRevocation, isRevoking } = useRevocation({
		textKey: 'security.devices.signOut',
		name,
		revokeAccess: (api) => revokeSession(api, sessionId),
		reloadList,
	});
	return (
		<Button
			variant="plain"
			label={t('security.devices.signOut.action')}
			aria-label={t('security.devices.signOut.label', { name })}
			isLoading={isRevoking}
			onPress={confirmRevocation}
		/>
	);
}

export function DeviceRow({ session, reloadList }) {
	const { t } = useTranslation();
	const { clock } = useServices();
	const { id, isCurrent, createdAt, lastUsedAt } = session;
	const name = session.deviceName ?? t('security.devices.unnamed');
	const icon = TABLET_NAME_PATTERN.test(name)
		? 'tablet-landscape-outline'
		: 'phone-portrait-outline';
	const details = [
		isCurrent
			? t('security.devices.activeNow')
			: t('security.devices.lastUsedAt', { date: formatDateTime(lastUsedAt, clock.now()) }),
		t('security.devices.createdAt', { date: formatDate(createdAt) }),
	];

	return (
		<ListRow
			leading={<Avatar icon={icon} tone={isCurrent ? 'success' : 'tint'} />}
			title={name}
			subtitle={details.join('\n')}
			trailing={
				isCurrent ? null : <SignOutButton sessionId={id} name={name} reloadList={reloadList} />
			}
		/>
	);
}

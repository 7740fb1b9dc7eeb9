import { SESSION_IDLE_TIMEOUT_DAYS } from '@curvalis/domain/security/sessionTimeout';
import { useTranslation } from 'react-i18next';
import { fetchSessions, revokeOtherSessions } from '@/api/sessionApi';
import { DeviceRow } from '@/components/security/DeviceRow';
import { ServerListScreen } from '@/components/security/ServerListScreen';
import { Card, GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useRevocation } from '@/hooks/account/useRevocation';
import { useServerList } from '@/hooks/useServerList';

function SignOutOthersRow({ reloadList }) {
	const { t } = useTranslation();
	const { confirmRevocation, isRevoking } = useRevocation({
		textKey: 'security.devices.signOutOthers',
		revokeAccess: revokeOtherSessions,
		reloadList,
	});
	return (
		<ListRow
			icon="log-out-outline"
			tone="destructive"
			title={t('security.devices.signOutOthers.action')}
			trailing={isRevoking ? <Spinner color="destructive" /> : null}
			disabled={isRevoking}
			onPress={confirmRevocation}
		/>
	);
}

function DeviceList({ sessions, reloadList }) {
	const { t } = useTranslation();
	const currentSession = sessions.find(({ isCurrent }) => isCurrent);
	const otherSessions = sessions.filter(({ isCurrent }) => !isCurrent);

	return (
		<>
			{currentSession ? (
				<Section title={t('security.devices.current')}>
					<Card>
						<DeviceRow session={currentSession} />
					</Card>
				</Section>
			) : null}
			<Section
				title={t('security.devices.others')}
				footnote={t('security.devices.footnote', { days: SESSION_IDLE_TIMEOUT_DAYS })}
			>
				{otherSessions.length === 0 ? (
					<Notice
						tone="neutral"
						icon="shield-checkmark-outline"
						title={t('security.devices.noOthers')}
					/>
				) : (
					<GroupedCard>
						{otherSessions.map((session) => (
							<DeviceRow key={session.id} session={session} reloadList={reloadList} />
						))}
						{otherSessions.length > 1 ? <SignOutOthersRow reloadList={reloadList} /> : null}
					</GroupedCard>
				)}
			</Section>
		</>
	);
}

export function DevicesScreen() {
	const { t } = useTranslation();
	const list = useServerList('sessions', fetchSessions);
	return (
		<ServerListScreen
			title={t('security.devices.title')}
			offlineTitle={t('security.devices.connectionNeeded')}
			list={list}
		>
			<DeviceList sessions={list.items} reloadList={list.reload} />
		</ServerListScreen>
	);
}

import { useTranslation } from 'react-i18next';
import { fetchPasskeys } from '@/api/passkeyApi';
import { AddPasskeyButton } from '@/components/security/AddPasskeyButton';
import { PasskeyRow } from '@/components/security/PasskeyRow';
import { ServerListScreen } from '@/components/security/ServerListScreen';
import { GroupedCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useServerList } from '@/hooks/useServerList';

function PasskeyList({ passkeys, reloadList }) {
	const { t } = useTranslation();

	if (passkeys.length === 0) {
		return (
			<EmptyState
				icon="key-outline"
				title={t('security.passkeys.empty.title')}
				message={t('security.passkeys.empty.message')}
			>
				<AddPasskeyButton reloadList={reloadList} />
			</EmptyState>
		);
	}
	return (
		<>
			<Section footnote={t('security.passkeys.footnote')}>
				<GroupedCard>
					{passkeys.map((passkey) => (
						<PasskeyRow key={passkey.id} passkey={passkey} reloadList={reloadList} />
					))}
				</GroupedCard>
			</Section>
			<AddPasskeyButton reloadList={reloadList} />
		</>
	);
}

export function PasskeysScreen() {
	const { t } = useTranslation();
	const list = useServerList('passkeys', fetchPasskeys);
	return (
		<ServerListScreen
			title={t('security.passkeys.title')}
			offlineTitle={t('security.passkeys.connectionNeeded')}
			list={list}
		>
			<PasskeyList passkeys={list.items} reloadList={list.reload} />
		</ServerListScreen>
	);
}

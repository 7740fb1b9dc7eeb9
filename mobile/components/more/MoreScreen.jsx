import { useTranslation } from 'react-i18next';
import { AccountSettings } from '@/components/account/AccountSettings';
import { MoreMenu } from '@/components/more/MoreMenu';
import { PaneHeader } from '@/components/navigation/PaneHeader';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';

export function MoreScreen() {
	const { t } = useTranslation();
	return (
		<SplitView mainPane="sidebar" sidebar={<MoreMenu />}>
			<Screen>
				<PaneHeader title={t('accounts.title')} />
				<AccountSettings />
			</Screen>
		</SplitView>
	);
}

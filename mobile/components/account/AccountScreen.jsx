import { useTranslation } from 'react-i18next';
import { AccountSettings } from '@/components/account/AccountSettings';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function AccountScreen() {
	const { t } = useTranslation();
	return (
		<Screen>
			<ScreenHeader title={t('accounts.title')} />
			<AccountSettings />
		</Screen>
	);
}

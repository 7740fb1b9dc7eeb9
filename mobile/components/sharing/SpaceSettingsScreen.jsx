import { useTranslation } from 'react-i18next';
import { MemberSettings } from '@/components/sharing/MemberSettings';
import { OwnerSettings } from '@/components/sharing/OwnerSettings';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { useRefresh } from '@/hooks/records/useRefresh';

export function SpaceSettingsScreen() {
	const { t } = useTranslation();
	const space = useCurrentSpace();
	const refreshProps = useRefresh();
	const Settings = space.role === 'owner' ? OwnerSettings : MemberSettings;
	return (
		<Screen>
			<ScreenHeader title={t('sharing.settings.title')} />
			<ScrollBody {...refreshProps}>
				<Settings space={space} />
			</ScrollBody>
		</Screen>
	);
}

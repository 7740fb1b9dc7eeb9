import { LOCK_TIMEOUT_MINUTES } from '@curvalis/domain/security/isLockRequired';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useLockState } from '@/hooks/account/useLockState';

export function SecuritySection() {
	const { t } = useTranslation();
	const { hasPasscode } = useLockState();
	return (
		<Section
			title={t('security.title')}
			footnote={t('security.footnote', { minutes: LOCK_TIMEOUT_MINUTES })}
		>
			{hasPasscode ? null : (
				<Notice
					tone="warning"
					title={t('security.noPasscode.title')}
					message={t('security.noPasscode.message')}
				/>
			)}
			<GroupedCard>
				<ListRow
					icon="key-outline"
					title={t('security.passkeys.title')}
					onPress={() => router.push('/passkeys')}
				/>
				<ListRow
					icon="phone-portrait-outline"
					title={t('security.devices.title')}
					onPress={() => router.push('/devices')}
				/>
			</GroupedCard>
		</Section>
	);
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppearanceSection } from '@/components/account/AppearanceSection';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SecuritySection } from '@/components/security/SecuritySection';
import { SubscriptionSection } from '@/components/subscriptions/SubscriptionSection';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useSignOut } from '@/hooks/account/useSignOut';

export function AccountSettings() {
	const { t } = useTranslation();
	const { confirmSignOut, isSigningOut } = useSignOut();

	return (
		<ScrollBody>
			<ProfileCard />
			<SubscriptionSection />
			<SecuritySection />
			<AppearanceSection />
			<Section footnote={t('accounts.signOut.footnote')}>
				<Card>
					<ListRow
						icon="log-out-outline"
						tone="destructive"
						title={t('accounts.signOut.action')}
						trailing={isSigningOut ? <Spinner color="destructive" /> : null}
						disabled={isSigningOut}
						onPress={confirmSignOut}
					/>
				</Card>
			</Section>
			<Section>
				<Card>
					<ListRow
						icon="trash-outline"
						tone="destructive"
						hasChevron
						title={t('security.deletion.title')}
						onPress={() => router.push('/delete-account')}
					/>
				</Card>
			</Section>
		</ScrollBody>
	);
}

import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/lib/toast';

const LEGAL_LINKS = [
	{ name: 'terms', url: process.env.EXPO_PUBLIC_TERMS_URL },
	{ name: 'privacy', url: process.env.EXPO_PUBLIC_PRIVACY_URL },
].filter(({ url }) => url);

export function PaywallTerms() {
	const { t } = useTranslation();
	const { appStore } = useServices();
	return (
		<View className="gap-2 px-1">
			{appStore.name ? (
				<Text variant="secondary" className="text-center">
					{t('subscriptions.renewalTerms', { store: t(`subscriptions.stores.${appStore.name}`) })}
				</Text>
			) : null}
			<Text variant="secondary" className="text-center">
				{t('subscriptions.expiryTerms')}
			</Text>
			<View className="flex-row flex-wrap justify-center gap-x-6">
				{LEGAL_LINKS.map(({ name, url }) => (
					<Pressable
						key={name}
						role="link"
						onPress={() => Linking.openURL(url).catch(showErrorToast)}
						className="min-h-11 justify-center active:opacity-60"
					>
						<Text variant="link" className="text-sm">
							{t(`subscriptions.legal.${name}`)}
						</Text>
					</Pressable>
				))}
			</View>
		</View>
	);
}

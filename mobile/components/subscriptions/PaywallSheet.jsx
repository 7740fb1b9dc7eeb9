import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BenefitList } from '@/components/subscriptions/BenefitList';
import { PaywallHero } from '@/components/subscriptions/PaywallHero';
import { PaywallOffer } from '@/components/subscriptions/PaywallOffer';
import { SubscriptionSection } from '@/components/subscriptions/SubscriptionSection';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/useServices';
import { useSubscription } from '@/hooks/subscriptions/useSubscription';
import { navigateBack } from '@/lib/navigateBack';
import { showSuccessToast } from '@/lib/toast';

/**
 * Closes once the user gains Premium, whether by a purchase, a restore or a late confirmation.
 * Someone who already has it, and came by a link, sees their subscription instead of the plans.
 */
export function PaywallSheet({ reason }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const { hasPremium } = useSubscription();
	const [isOfferShown, setIsOfferShown] = useState(!hasPremium);
	if (!hasPremium && !isOfferShown) setIsOfferShown(true);

	useFocusEffect(
		useCallback(() => {
			if (!isOfferShown || !hasPremium) return;
			haptics.notifySuccess();
			navigateBack();
			showSuccessToast(t('subscriptions.activated'));
		}, [isOfferShown, hasPremium, haptics, t]),
	);

	return (
		<Sheet title={t('subscriptions.title')}>
			{isOfferShown ? (
				<PaywallOffer reason={reason} />
			) : (
				<ScrollBody className="pt-1">
					<PaywallHero reason="subscriber" />
					<BenefitList />
					<SubscriptionSection />
				</ScrollBody>
			)}
		</Sheet>
	);
}

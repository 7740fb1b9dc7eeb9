import { useTranslation } from 'react-i18next';
import { BenefitList } from '@/components/subscriptions/BenefitList';
import { BillingNotice } from '@/components/subscriptions/BillingNotice';
import { PaywallHero } from '@/components/subscriptions/PaywallHero';
import { PaywallTerms } from '@/components/subscriptions/PaywallTerms';
import { PlanPicker } from '@/components/subscriptions/PlanPicker';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useCheckout } from '@/hooks/subscriptions/useCheckout';

const REASONS = ['spaces', 'templates', 'reports', 'readOnly'];

function PurchaseBar({ checkout }) {
	const { t } = useTranslation();
	const { selectedPrice, runningAction, isLoading } = checkout;
	if (isLoading) return null;
	if (!selectedPrice) {
		return (
			<BottomBar>
				<Button
					variant="tinted"
					label={t('common.retry')}
					onPress={checkout.reloadPrices}
					className="flex-1"
				/>
			</BottomBar>
		);
	}

	const price = t(`subscriptions.plans.${selectedPrice.plan}.price`, {
		price: selectedPrice.displayPrice,
	});
	return (
		<BottomBar className="flex-col items-stretch gap-2">
			<Button
				label={t('subscriptions.subscribe', { price })}
				isLoading={runningAction === 'purchase'}
				disabled={runningAction === 'restore'}
				onPress={checkout.purchase}
			/>
			<Text variant="secondary" className="text-center">
				{t('subscriptions.renewalSummary')}
			</Text>
		</BottomBar>
	);
}

export function PaywallOffer({ reason }) {
	const { t } = useTranslation();
	const checkout = useCheckout();
	const { selectedPrice, runningAction } = checkout;

	return (
		<>
			<ScrollBody className="pt-1">
				<BillingNotice scrollsIntoView error={checkout.error} />
				<PaywallHero reason={REASONS.includes(reason) ? reason : 'general'} />
				<BenefitList />
				{checkout.isLoading ? <SkeletonList rowCount={2} /> : null}
				{selectedPrice ? (
					<PlanPicker
						prices={checkout.prices}
						selectedPlan={selectedPrice.plan}
						onSelect={checkout.selectPlan}
						disabled={runningAction !== null}
					/>
				) : null}
				<Button
					variant="plain"
					label={t('subscriptions.restore')}
					isLoading={runningAction === 'restore'}
					disabled={runningAction === 'purchase'}
					onPress={checkout.restore}
				/>
				<PaywallTerms />
			</ScrollBody>
			<PurchaseBar checkout={checkout} />
		</>
	);
}

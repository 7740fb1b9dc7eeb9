import { getPricePerMonth, getYearlySavingPercent } from '@curvalis/domain/subscriptions/plans';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

function formatPricePerMonth({ amount, currency }) {
	return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(
		getPricePerMonth(amount),
	);
}

function PlanOption({ price, monthlyAmount, isSelected, ...props }) {
	const { t } = useTranslation();
	const { plan, displayPrice, amount } = price;
	const isYearly = plan === 'yearly';
	const percent = isYearly
		? getYearlySavingPercent({ monthlyPrice: monthlyAmount, yearlyPrice: amount })
		: 0;
	const title = t(`subscriptions.plans.${plan}.title`);
	const saving = percent > 0 ? t('subscriptions.plans.saving', { percent }) : null;
	const priceText = t(`subscriptions.plans.${plan}.price`, { price: displayPrice });
	const detail = isYearly
		? t('subscriptions.plans.yearly.detail', { monthlyPrice: formatPricePerMonth(price) })
		: t('subscriptions.plans.monthly.detail');

	return (
		<Pressable
			role="radio"
			aria-checked={isSelected}
			aria-label={[title, priceText, saving].filter(Boolean).join(', ')}
			className={twMerge(
				'flex-row items-center gap-3 rounded-xl border-2 px-3 py-2.5 active:opacity-70',
				isSelected ? 'border-tint bg-tint-surface' : 'border-card bg-card',
			)}
			{...props}
		>
			<Icon
				name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
				size={24}
				color={isSelected ? 'tint' : 'muted-foreground'}
			/>
			<View className="flex-1 gap-0.5">
				<View className="flex-row flex-wrap items-center gap-x-2">
					<Text variant="rowTitle">{title}</Text>
					{saving ? <Badge tone="success" label={saving} className="py-0.5" /> : null}
					<Text variant="rowTitle" className="grow text-right font-bold">
						{displayPrice}
					</Text>
				</View>
				<Text variant="secondary">{detail}</Text>
			</View>
		</Pressable>
	);
}

export function PlanPicker({ prices, selectedPlan, onSelect, disabled }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const monthlyAmount = prices.find(({ plan }) => plan === 'monthly')?.amount ?? 0;

	function selectPlan(plan) {
		haptics.notifySelection();
		onSelect(plan);
	}

	return (
		<View role="radiogroup" aria-label={t('subscriptions.plans.label')} className="gap-2">
			{prices.map((price) => (
				<PlanOption
					key={price.plan}
					price={price}
					monthlyAmount={monthlyAmount}
					isSelected={price.plan === selectedPlan}
					disabled={disabled}
					onPress={() => selectPlan(price.plan)}
				/>
			))}
		</View>
	);
}

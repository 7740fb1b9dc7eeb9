import { PLANS } from '@curvalis/domain/subscriptions/plans';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useBilling } from '@/hooks/subscriptions/useBilling';
import { useIsConnected } from '@/hooks/useIsConnected';

/** The Paywall's state. `runningAction` is `purchase`, `restore` or null. */
export function useCheckout() {
	const billing = useBilling();
	const isConnected = useIsConnected();
	const [selectedPlan, selectPlan] = useState(PLANS[0]);
	const [lastAction, setLastAction] = useState(null);
	// `isConnected` is in the key so that the prices load by themselves after a reconnect.
	const pricesQuery = useQuery({
		queryKey: ['prices', isConnected],
		queryFn: billing.listPrices,
		gcTime: 0,
	});
	const prices = PLANS.flatMap(
		(plan) => pricesQuery.data?.find((price) => price.plan === plan) ?? [],
	);
	const selectedPrice = prices.find(({ plan }) => plan === selectedPlan) ?? prices[0];

	const request = useAsyncAction((action) => {
		setLastAction(action);
		return action === 'purchase' ? billing.purchase(selectedPrice.plan) : billing.restore();
	});

	return {
		prices,
		selectedPrice,
		selectPlan,
		isLoading: pricesQuery.isFetching && !selectedPrice,
		reloadPrices: () => pricesQuery.refetch(),
		purchase: () => request.run('purchase'),
		restore: () => request.run('restore'),
		runningAction: request.isRunning ? lastAction : null,
		error: pricesQuery.error ?? request.error,
	};
}

import { isPremiumStatus } from '@curvalis/domain/subscriptions/subscriptionStatus';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useBilling } from '@/hooks/subscriptions/useBilling';
import { showErrorToast } from '@/lib/toast';

/** iOS presents no share sheet while a page sheet is closing, and reports no event at its end. */
const SHEET_CLOSE_DURATION_MS = 500;

async function resumeAction(action) {
	try {
		await action();
	} catch (error) {
		showErrorToast(error);
	}
}

/**
 * `openPaywall(action)` opens the Paywall, and runs `action` if the user returns with Premium.
 * `requirePremium(action)` does the same, except that for a subscriber it returns `action()`.
 * `reason` chooses the headline: `spaces`, `templates`, `reports` or `readOnly`.
 * The calling component must stay mounted under the Paywall, which a menu or a dialog does not.
 */
export function usePaywall(reason) {
	const billing = useBilling();
	const pendingActionRef = useRef(null);

	useFocusEffect(
		useCallback(() => {
			const action = pendingActionRef.current;
			pendingActionRef.current = null;
			if (!action || !isPremiumStatus(billing.getStatus())) return undefined;

			const timerId = setTimeout(() => resumeAction(action), SHEET_CLOSE_DURATION_MS);
			return () => clearTimeout(timerId);
		}, [billing]),
	);

	function openPaywall(action) {
		pendingActionRef.current = action;
		router.navigate({ pathname: '/paywall', params: { reason } });
	}

	function requirePremium(action) {
		return isPremiumStatus(billing.getStatus()) ? action() : openPaywall(action);
	}

	return { openPaywall, requirePremium };
}

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmDiscard } from '@/hooks/ui/useConfirmDiscard';
import { navigateBack } from '@/lib/navigateBack';
import { showErrorToast } from '@/lib/toast';

/**
 * Asks before the close button, a swipe or Android back leaves a form while `isDirty`.
 * With `canKeepDraft`, the user may also leave without calling `onDiscard`.
 * Returns `leaveForm(navigate = navigateBack)`, which leaves without asking, for use after a save.
 */
export function useDiscardGuard(isDirty, { onDiscard, canKeepDraft = false } = {}) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const confirmDiscard = useConfirmDiscard();
	const isExitAllowedRef = useRef(false);

	async function confirmExit(action) {
		const isConfirmed = await confirmDiscard({
			alternativeLabel: t('common.discard.keepDraft'),
			onAlternative: canKeepDraft ? () => navigation.dispatch(action) : undefined,
		});
		if (!isConfirmed) return;
		await onDiscard?.();
		navigation.dispatch(action);
	}

	usePreventRemove(isDirty, ({ data }) => {
		if (isExitAllowedRef.current) navigation.dispatch(data.action);
		else confirmExit(data.action).catch(showErrorToast);
	});

	return function leaveForm(navigate = navigateBack) {
		isExitAllowedRef.current = true;
		navigate();
	};
}

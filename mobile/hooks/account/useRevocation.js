import { useTranslation } from 'react-i18next';
import { useApi } from '@/hooks/useApi';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

/**
 * `confirmRevocation()` asks first, and then calls `revokeAccess(api)` and `reloadList()`. The texts
 * are `title`, `message`, `confirm` and `done` under `textKey`, and may mention `name`.
 */
export function useRevocation({ textKey, name, revokeAccess, reloadList }) {
	const { t } = useTranslation();
	const api = useApi();
	const confirm = useConfirm();
	const { run, isRunning } = useAsyncAction(
		async () => {
			// After a failure too, since another device may have changed the list.
			await revokeAccess(api).finally(reloadList);
			showSuccessToast(t(`${textKey}.done`));
		},
		{ onError: showErrorToast },
	);

	async function confirmRevocation() {
		const isConfirmed = await confirm({
			title: t(`${textKey}.title`, { name }),
			message: t(`${textKey}.message`, { name }),
			confirmLabel: t(`${textKey}.confirm`),
			isDestructive: true,
		});
		if (isConfirmed) await run();
	}

	return { confirmRevocation, isRevoking: isRunning };
}

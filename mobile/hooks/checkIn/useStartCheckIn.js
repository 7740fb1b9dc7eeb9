import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/account/useSessionState';

/** Returns the `useAsyncAction` that hands the evaluation form opened for `target` to `patient`. */
export function useStartCheckIn({ template, side, site, consultationId }, patient) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { biometrics, openAppSettings } = useServices();
	const account = useSessionState((session) => session.account);

	async function requestPasscode() {
		const isConfirmed = await confirm({
			title: t('checkIn.needsPasscode.title'),
			message: t('checkIn.needsPasscode.message'),
			confirmLabel: t('common.openSettings'),
		});
		if (isConfirmed) await openAppSettings();
	}

	async function startCheckIn() {
		// The check-in continues the form's draft.
		await account.drafts.waitForWrites();
		await account.checkIn.start({
			spaceId: patient.spaceId,
			patientId: patient.id,
			templateId: template.id,
			templateVersion: template.version,
			side,
			site,
			consultationId,
		});
	}

	return useAsyncAction(async () =>
		(await biometrics.hasPasscode()) ? startCheckIn() : requestPasscode(),
	);
}

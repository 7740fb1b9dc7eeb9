import { router } from 'expo-router';
import pickBy from 'lodash/pickBy';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useCheckIn } from '@/hooks/checkIn/useCheckIn';
import { useClient } from '@/hooks/useClient';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/account/useSessionState';
import { openEvaluation } from '@/lib/evaluations/evaluationNavigation';

/** Opens the result, or else the unfinished form, above the patient's record and consultation. */
function openOutcome({ patientId, consultationId, evaluationId, ...checkIn }) {
	if (!patientId) {
		router.replace('/');
		return;
	}
	router.replace(`/patient/${patientId}`, { withAnchor: true });
	if (consultationId) {
		const params = { patientId, consultationId, mode: 'edit' };
		router.push({ pathname: '/consultation', params });
	}
	if (evaluationId) {
		openEvaluation(evaluationId);
		return;
	}
	const { templateId, templateVersion: version, side, site } = checkIn;
	router.push({
		pathname: '/evaluation-form',
		params: pickBy({ patientId, consultationId, templateId, version, side, site }),
	});
}

/** Returns the `useAsyncAction` with which the practitioner leaves check-in mode. */
export function useEndCheckIn() {
	const { t } = useTranslation();
	const { biometrics } = useServices();
	const { requireSignIn } = useClient();
	const account = useSessionState((session) => session.account);
	const checkIn = useCheckIn();

	return useAsyncAction(async () => {
		Keyboard.dismiss();
		if (!(await biometrics.hasPasscode())) await requireSignIn();
		else if (await account.checkIn.end(t('checkIn.exit.prompt'))) openOutcome(checkIn);
	});
}

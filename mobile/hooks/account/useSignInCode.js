import { SIGN_IN_CODE_LENGTH } from '@curvalis/domain/schemas/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCode, verifyCode } from '@/api/signInApi';
import { useApi } from '@/hooks/useApi';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/account/useSession';
import { getErrorMessage } from '@/lib/errorMessages';

/**
 * Holds the code that was sent to `email`, and submits it when its last digit is entered.
 * `fieldError` is text about the code itself; `requestError` is any other failure.
 */
export function useSignInCode(email) {
	const { t } = useTranslation();
	const api = useApi();
	const { signIn } = useSession();
	const { deviceName, haptics } = useServices();
	const [code, setCode] = useState('');
	const [errors, setErrors] = useState({});

	function showError(error) {
		haptics.notifyError();
		if (error.code === 'invalid_code') {
			setCode('');
			setErrors({ fieldError: getErrorMessage(error) });
		} else {
			setErrors({ requestError: error });
		}
	}

	async function signInWithCode(enteredCode) {
		if (enteredCode.length < SIGN_IN_CODE_LENGTH) {
			setErrors({ fieldError: t('accounts.code.incomplete') });
			return;
		}
		setErrors({});
		await signIn(await verifyCode(api, { email, code: enteredCode, deviceName }));
		haptics.notifySuccess();
	}

	const submission = useAsyncAction(signInWithCode, { onError: showError });

	function changeCode(enteredCode) {
		setCode(enteredCode);
		setErrors({});
		if (enteredCode.length === SIGN_IN_CODE_LENGTH) submission.run(enteredCode);
	}

	async function resendCode() {
		await requestCode(api, email);
		changeCode('');
	}

	return {
		...errors,
		code,
		isSubmitting: submission.isRunning,
		changeCode,
		submitCode: () => submission.run(code),
		resendCode,
		showError,
	};
}

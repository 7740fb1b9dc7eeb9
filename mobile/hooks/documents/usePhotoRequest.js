// Android may kill the app while the camera or the gallery is open, and deliver the photo at launch.
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { usePreference } from '@/hooks/account/usePreference';
import { showErrorToast } from '@/lib/toast';

const REQUEST_PREFERENCE = 'photoRequest';

/** Returns `withStoredRequest(source, openPicker)`, which stores `formParams` until it settles. */
export function usePhotoRequest(formParams) {
	const [, setRequest] = usePreference(REQUEST_PREFERENCE);

	return async function withStoredRequest(source, openPicker) {
		await setRequest({ ...formParams, interruptedSource: source });
		try {
			return await openPicker();
		} finally {
			await setRequest(null);
		}
	};
}

/** Reopens the attachment form that was waiting for a photo when the app was killed. */
export function useResumePhotoRequest() {
	const [request, setRequest] = usePreference(REQUEST_PREFERENCE);

	const reopenForm = useEffectEvent(() => {
		if (!request) return;
		setRequest(null).catch(showErrorToast);
		router.navigate({ pathname: '/attachment-form', params: request });
	});

	useEffect(() => reopenForm(), []);
}

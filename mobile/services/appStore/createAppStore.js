import { requireOptionalNativeModule } from 'expo';
import { createPlayAdapter } from '@/services/appStore/createPlayAdapter';
import { createStoreKitAdapter } from '@/services/appStore/createStoreKitAdapter';
import { unavailableAppStore } from '@/services/appStore/unavailableAppStore';

/** Returns the adapter of the store whose module, from `modules/billing`, is in this build. */
export function createAppStore() {
	const storeKit = requireOptionalNativeModule('CurvalisStoreKit');
	if (storeKit) return createStoreKitAdapter(storeKit);

	const playBilling = requireOptionalNativeModule('CurvalisPlayBilling');
	return playBilling ? createPlayAdapter(playBilling) : unavailableAppStore;
}

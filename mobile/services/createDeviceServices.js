import { appFocus } from '@/services/appFocus';
import { appState } from '@/services/appState';
import { createAppStore } from '@/services/appStore/createAppStore';
import { biometrics } from '@/services/biometrics';
import { createBundledCatalogue } from '@/services/catalogue';
import { cipher } from '@/services/cipher';
import { clipboard } from '@/services/clipboard';
import { clock } from '@/services/clock';
import { createId } from '@/services/createId';
import { deviceName } from '@/services/deviceName';
import { documentPicker } from '@/services/documentPicker';
import { downloader } from '@/services/downloader';
import { fileStore } from '@/services/fileStore';
import { haptics } from '@/services/haptics';
import { imageEditor } from '@/services/imageEditor';
import { imagePicker } from '@/services/imagePicker';
import { keyStore } from '@/services/keyStore';
import { keyValueStore } from '@/services/keyValueStore';
import { network } from '@/services/network';
import { openAppSettings } from '@/services/openAppSettings';
import { printer } from '@/services/printer';
import { protectAppSwitcher } from '@/services/protectAppSwitcher';
import { sharing } from '@/services/sharing';
import { temporaryFiles } from '@/services/temporaryFiles';
import { transferAdapter } from '@/services/transferAdapter';

/** Returns the adapters through which the app reaches the device and the server at `apiUrl`. */
export function createDeviceServices({ apiUrl }) {
	if (!apiUrl) {
		throw new Error('apiUrl is missing: set EXPO_PUBLIC_API_URL when building the app');
	}
	return {
		apiUrl,
		appFocus,
		appState,
		appStore: createAppStore(),
		biometrics,
		catalogue: createBundledCatalogue(),
		cipher,
		clipboard,
		clock,
		createId,
		deviceName,
		documentPicker,
		downloader,
		fileStore,
		haptics,
		imageEditor,
		imagePicker,
		keyStore,
		keyValueStore,
		network,
		openAppSettings,
		printer,
		protectAppSwitcher,
		sharing,
		temporaryFiles,
		transferAdapter,
	};
}

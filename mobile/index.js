import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { nativeBuildServices } from '@/services/nativeBuildServices';

const services = {
	...createDeviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL }),
	...nativeBuildServices,
};

registerRootComponent(() => <App services={services} />);

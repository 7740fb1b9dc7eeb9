import { renderAsync } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { App } from '@/App';
import { createTestDevice } from './testDevice.js';
import { createTestServices } from './testServices.js';

/**
 * Renders the whole app at `location` against `server`, with real timers. With an API `user`, the
 * device is first signed in and synced, as by `createTestDevice`. Returns `{ services, unmount }`:
 * rendering again with the same `services` and no `user` is a relaunch.
 */
export async function renderApp({
	server,
	user,
	space,
	services = createTestServices({ apiUrl: server.url }),
	location = '/',
}) {
	if (user) await createTestDevice({ server, user, space, services });

	const { unmountAsync } = await renderAsync(
		<App services={services} routeContext={getMockContext('mobile/app')} location={location} />,
	);
	return { services, unmount: unmountAsync };
}

/** Opens the app on the storage of the test `device`, which must not be used to write afterwards. */
export function launchApp(server, device, location) {
	return renderApp({ server, services: device.services, location });
}

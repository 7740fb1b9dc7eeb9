import './global.css';
import '@/lib/i18n';
import { ExpoRoot } from 'expo-router';
import { ServicesContext } from '@/hooks/useServices';

/**
 * The whole app. `services` holds the device adapters, which the entry point chooses. Screen tests
 * pass `routeContext`, because `require.context` exists only in Metro, and an initial `location`.
 */
export function App({ services, routeContext = require.context('./app'), location }) {
	return (
		<ServicesContext value={services}>
			<ExpoRoot context={routeContext} location={location} />
		</ServicesContext>
	);
}

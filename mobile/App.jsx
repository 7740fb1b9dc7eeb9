import './global.css';
import '@/lib/i18n';
import { ExpoRoot } from 'expo-router';
import { ServicesContext } from '@/hooks/useServices';

const routeContext = require.context('./app');

/** The whole app. `services` holds the device adapters, which the entry point chooses. */
export function App({ services }) {
	return (
		<ServicesContext value={services}>
			<ExpoRoot context={routeContext} />
		</ServicesContext>
	);
}

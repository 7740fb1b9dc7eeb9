import { useLocalSearchParams } from 'expo-router';
import { PaywallSheet } from '@/components/subscriptions/PaywallSheet';

export default function PaywallRoute() {
	const { reason } = useLocalSearchParams();
	return <PaywallSheet reason={reason} />;
}

import { useLocalSearchParams } from 'expo-router';
import { ChartSheet } from '@/components/charts/ChartSheet';

export default function ChartRoute() {
	const { patientId, series } = useLocalSearchParams();
	return <ChartSheet patientId={patientId} seriesKey={series} />;
}

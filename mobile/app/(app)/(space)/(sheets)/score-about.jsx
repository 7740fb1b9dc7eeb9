import { useLocalSearchParams } from 'expo-router';
import { ScoreAboutSheet } from '@/components/scores/ScoreAboutSheet';

export default function ScoreAboutRoute() {
	const { templateId, version } = useLocalSearchParams();
	return <ScoreAboutSheet templateId={templateId} version={version && Number(version)} />;
}

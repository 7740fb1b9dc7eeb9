import { formatTotal } from '@curvalis/domain/scoring/formatTotal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { AlertNotices } from '@/components/evaluations/AlertNotices';
import { BandBadge } from '@/components/evaluations/BandBadge';
import { ScoreValue } from '@/components/evaluations/ScoreValue';
import { Badge } from '@/components/ui/Badge';
import { BottomBar } from '@/components/ui/BottomBar';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

// More do not fit on two lines. LiveSubscales lists them all.
const MAX_SUBSCALE_COUNT = 4;

function LiveNotices({ alerts, errorCode }) {
	const { t } = useTranslation();
	const announcement = alerts.join('. ');

	useEffect(() => {
		if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
	}, [announcement]);

	if (alerts.length === 0 && !errorCode) return null;
	return (
		<ScrollView
			className="max-h-[25%] shrink-0 grow-0"
			contentContainerClassName="gap-1.5 px-4 py-2"
		>
			{errorCode ? (
				<Notice role="alert" tone="warning" title={t(`evaluations.errors.${errorCode}`)} />
			) : null}
			<AlertNotices alerts={alerts} />
		</ScrollView>
	);
}

function LiveBand({ band, isComplete }) {
	const { t } = useTranslation();
	if (isComplete) return <BandBadge band={band} />;
	return <Badge label={t('evaluations.live.soFar', { band: band.label })} />;
}

/** Returns "Depression 10 · Anxiety 8 · Stress –". */
function formatSubscaleTotals(scores) {
	return scores
		.map(({ scale, total }) => `${scale.label} ${total === null ? '–' : formatTotal(scale, total)}`)
		.join(' · ');
}

/** The alerts, total, band and progress of `answerState`, fixed below a form. */
export function LiveResultBar({ template, answerState, previousTotal = null }) {
	const { t } = useTranslation();
	const { scores, alerts, answeredCount, itemCount, isComplete } = answerState.result;
	const totalScore = scores.find(({ key }) => key === null);
	const showsSubscales = !totalScore && scores.length > 0 && scores.length <= MAX_SUBSCALE_COUNT;

	return (
		<>
			<LiveNotices alerts={alerts} errorCode={answerState.getErrorCode(null)} />
			<BottomBar>
				<View
					accessible
					aria-live="polite"
					testID="live-result"
					className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1"
				>
					{totalScore ? <ScoreValue template={template} total={totalScore.total} /> : null}
					{showsSubscales ? (
						<Text numberOfLines={2} className="w-full font-semibold">
							{formatSubscaleTotals(scores)}
						</Text>
					) : null}
					<View className="grow">
						<Text variant="secondary">
							{t('evaluations.live.answeredCount', { answeredCount, itemCount })}
						</Text>
						{previousTotal === null ? null : (
							<Text variant="secondary">
								{t('evaluations.live.lastTime', { value: formatTotal(template, previousTotal) })}
							</Text>
						)}
					</View>
					{totalScore?.band ? <LiveBand band={totalScore.band} isComplete={isComplete} /> : null}
				</View>
			</BottomBar>
		</>
	);
}

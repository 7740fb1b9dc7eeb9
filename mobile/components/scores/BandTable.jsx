import { formatTotal } from '@curvalis/domain/scoring/formatTotal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BandBadge } from '@/components/evaluations/BandBadge';
import { GroupedCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

function formatBandRange(t, scale, band) {
	const [from, to] = [band.from, band.to].map((limit) =>
		limit === null ? null : formatTotal(scale, limit),
	);
	if (from === to) return from ?? t('scores.about.anyTotal');
	if (from === null) return t('scores.about.upTo', { to });
	if (to === null) return t('scores.about.orMore', { from });
	return t('scores.about.range', { from, to });
}

function BandRow({ scale, band }) {
	const { t } = useTranslation();
	return (
		<View className="gap-1 px-3.5 py-3">
			<View className="flex-row items-center justify-between gap-3">
				<BandBadge band={band} />
				<Text className="font-semibold">{formatBandRange(t, scale, band)}</Text>
			</View>
			{band.description ? <Text variant="secondary">{band.description}</Text> : null}
		</View>
	);
}

/** The bands of a total or subscale, with one section per condition. */
export function BandTable({ scale }) {
	const { t } = useTranslation();
	const name = scale.key ? scale.label : t('scores.about.bands');
	const title = scale.unit ? `${name} (${scale.unit})` : name;
	const conditionLabels = [...new Set(scale.bands.map((band) => band.conditionLabel))];

	return conditionLabels.map((conditionLabel = '') => (
		<Section key={conditionLabel} title={conditionLabel ? `${title} · ${conditionLabel}` : title}>
			<GroupedCard>
				{scale.bands
					.filter((band) => (band.conditionLabel ?? '') === conditionLabel)
					.map((band, index) => (
						<BandRow key={index} scale={scale} band={band} />
					))}
			</GroupedCard>
		</Section>
	));
}

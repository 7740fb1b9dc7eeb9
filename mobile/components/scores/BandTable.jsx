import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BandBadge } from '@/components/evaluations/BandBadge';
import { GroupedCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatRange } from '@/lib/evaluations/formatRange';

function BandRow({ scale, band }) {
	return (
		<View className="gap-1 px-3.5 py-3">
			<View className="flex-row items-center justify-between gap-3">
				<BandBadge band={band} />
				<Text className="font-semibold">{formatRange(band, scale)}</Text>
			</View>
			{band.description ? <Text variant="secondary">{band.description}</Text> : null}
		</View>
	);
}

/** The bands of a total or subscale, with one section per condition. */
export function BandTable({ scale }) {
	const { t } = useTranslation();
	const name = scale.key ? scale.label : t('fields.labels.bands');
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

import { listScales } from '@curvalis/domain/scoring/scales';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { BandTable } from '@/components/scores/BandTable';
import { FavouriteButton } from '@/components/scores/FavouriteButton';
import { ScoreBadges } from '@/components/scores/ScoreBadges';
import { AdaptedNotice } from '@/components/templates/AdaptedNotice';
import { Card, GroupedCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTemplate } from '@/hooks/scores/useTemplate';
import { showErrorToast } from '@/lib/toast';

function ScoreHeading({ template }) {
	return (
		<>
			<View className="flex-row items-center gap-2">
				<Text variant="heading" role="heading" className="flex-1">
					{template.title}
				</Text>
				<FavouriteButton template={template} />
			</View>
			<ScoreBadges template={template} />
		</>
	);
}

function TextSection({ title, text }) {
	if (!text) return null;
	return (
		<Section title={title}>
			<Card className="p-3.5">
				<Text selectable>{text}</Text>
			</Card>
		</Section>
	);
}

function SourcesSection({ sources = [] }) {
	const { t } = useTranslation();
	if (sources.length === 0) return null;
	return (
		<Section title={t('scores.about.sources')} footnote={t('scores.about.notReviewed')}>
			<GroupedCard>
				{sources.map(({ title, url }) => (
					<ListRow
						key={url}
						role="link"
						tone="tint"
						title={title}
						trailing={<Icon name="open-outline" size={16} color="tint" />}
						onPress={() => Linking.openURL(url).catch(showErrorToast)}
					/>
				))}
			</GroupedCard>
		</Section>
	);
}

function ScoreDetails({ template }) {
	const { t } = useTranslation();
	return (
		<>
			<ScoreHeading template={template} />
			<AdaptedNotice template={template} />
			<TextSection title={t('scores.about.purpose')} text={template.description} />
			<TextSection title={t('scores.about.population')} text={template.population} />
			{listScales(template).map((scale) => (
				<BandTable key={scale.key} scale={scale} />
			))}
			{template.isWordingAdapted ? (
				<Notice
					className="mt-1.5"
					title={t('scores.about.adapted.title')}
					message={t('scores.about.adapted.message')}
				/>
			) : null}
			<TextSection title={t('scores.about.citation')} text={template.citation} />
			<SourcesSection sources={template.sources} />
		</>
	);
}

export function ScoreAboutSheet({ templateId, version }) {
	const { t } = useTranslation();
	const template = useTemplate(templateId, version);
	return (
		<Sheet title={t('scores.about.title')} subtitle={template?.abbreviation}>
			<ScrollBody>
				{template ? (
					<ScoreDetails template={template} />
				) : (
					<EmptyState
						icon="clipboard-outline"
						tone="neutral"
						title={t('scores.about.missing.title')}
						message={t('scores.about.missing.message')}
					/>
				)}
			</ScrollBody>
		</Sheet>
	);
}

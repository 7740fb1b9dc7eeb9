import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { formatSpecialty } from '@/lib/templates/formatTemplate';

export function ScoreBadges({ template }) {
	const { t } = useTranslation();
	const { specialty, items, familyId, version, isCheckIn, recommended } = template;
	return (
		<View className="flex-row flex-wrap gap-1.5">
			<Badge label={formatSpecialty(specialty)} />
			<Badge label={t('scores.itemCount', { count: items.length })} />
			{familyId ? <Badge label={t('templates.version', { version })} /> : null}
			{isCheckIn ? <Badge label={t('scores.about.checkIn')} /> : null}
			{recommended ? <Badge tone="success" label={t('scores.filters.recommended')} /> : null}
		</View>
	);
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { PRIORITY_FILL_CLASSES } from '@/constants/tones';
import { formatRange } from '@/lib/evaluations/formatRange';

export function BandRow({ band, isValid, onPress }) {
	const { t } = useTranslation();
	return (
		<ListRow
			leading={
				<View
					className={twMerge('mx-[5px] h-3 w-3 rounded-full', PRIORITY_FILL_CLASSES[band.priority])}
				/>
			}
			title={band.label.trim() || t('templates.untitled')}
			subtitle={t(`templateForm.bands.priorities.${band.priority}`)}
			value={isValid ? formatRange(band) : undefined}
			trailing={isValid ? null : <Badge tone="destructive" label={t('templateForm.unfinished')} />}
			onPress={onPress}
		/>
	);
}

import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';

export function MissingTemplate() {
	const { t } = useTranslation();
	const isLoaded = useIsLoaded('template');
	return (
		<ScrollBody>
			{isLoaded ? (
				<EmptyState
					icon="cloud-download-outline"
					tone="neutral"
					title={t('scores.about.missing.title')}
					message={t('scores.about.missing.message')}
				/>
			) : (
				<SkeletonList rowCount={3} />
			)}
		</ScrollBody>
	);
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';

/** The body of a screen whose patient is still loading, was deleted or is in another space. */
export function MissingPatient() {
	const { t } = useTranslation();
	const isLoaded = useIsLoaded('patient');
	return (
		<ScrollBody>
			{isLoaded ? (
				<EmptyState
					icon="person-outline"
					tone="neutral"
					title={t('patients.record.notFoundTitle')}
					message={t('common.notFoundMessage')}
					actionLabel={t('patients.record.backToList')}
					onAction={() => router.dismissTo('/patients')}
				/>
			) : (
				<SkeletonList rowCount={3} />
			)}
		</ScrollBody>
	);
}

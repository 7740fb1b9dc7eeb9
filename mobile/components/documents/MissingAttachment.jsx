import { useTranslation } from 'react-i18next';
import { EmptyState, NotSharedState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useIsLoaded } from '@/hooks/useIsLoaded';
import { usePermissions } from '@/hooks/usePermissions';
import { navigateBack } from '@/lib/navigateBack';

/** The body of a screen whose attachments are loading, hidden or absent. `textKey` words the last. */
export function MissingAttachment({ textKey = 'documents.notFound' }) {
	const { t } = useTranslation();
	const { canView } = usePermissions();
	const isLoaded = useIsLoaded('attachment');

	function renderState() {
		if (!canView('documents')) return <NotSharedState />;
		if (!isLoaded) return <SkeletonList rowCount={3} />;
		return (
			<EmptyState
				icon="images-outline"
				tone="neutral"
				title={t(`${textKey}.title`)}
				message={t(`${textKey}.message`)}
				actionLabel={t('common.back')}
				onAction={navigateBack}
			/>
		);
	}

	return <ScrollBody>{renderState()}</ScrollBody>;
}

import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';

/** The sheet of a conflict that is still loading, or is resolved, deleted or hidden. */
export function NoConflictSheet() {
	const { t } = useTranslation();
	const space = useCurrentSpace();
	const isLoaded = useIsLoaded('conflict');
	return (
		<Sheet title={t('conflicts.title')}>
			<ScrollBody>
				{space && !isLoaded ? (
					<SkeletonList rowCount={2} />
				) : (
					<EmptyState
						icon="checkmark-done-outline"
						tone="success"
						title={t('conflicts.none.title')}
						message={t('conflicts.none.message')}
					/>
				)}
			</ScrollBody>
		</Sheet>
	);
}

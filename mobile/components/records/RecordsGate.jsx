import { ENTITIES } from '@curvalis/domain/entities';
import { NotSharedState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBody } from '@/components/ui/SkeletonList';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';

/** Renders `children` once the records of `entity` are loaded, if the member may view them. */
export function RecordsGate({ entity, children }) {
	const { canView } = usePermissions();
	const isLoaded = useIsLoaded(entity);

	if (!canView(ENTITIES[entity].section)) {
		return (
			<ScrollBody>
				<NotSharedState />
			</ScrollBody>
		);
	}
	return isLoaded ? children : <SkeletonBody />;
}

import { NotSharedState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useIsLoaded } from '@/hooks/useIsLoaded';
import { usePermissions } from '@/hooks/usePermissions';

/** Renders `children` once evaluations are loaded, if the member may view them. */
export function EvaluationsGate({ children }) {
	const canViewEvaluations = usePermissions().canView('evaluations');
	const isLoaded = useIsLoaded('evaluation');
	if (canViewEvaluations && isLoaded) return children;
	return (
		<ScrollBody>
			{canViewEvaluations ? <SkeletonList rowCount={3} /> : <NotSharedState />}
		</ScrollBody>
	);
}

import { RecordsGate } from '@/components/records/RecordsGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';

/** The body of a screen whose record is hidden, loading or absent. EmptyState shows the last. */
export function MissingRecord({ entity, ...emptyStateProps }) {
	return (
		<RecordsGate entity={entity}>
			<ScrollBody>
				<EmptyState tone="neutral" {...emptyStateProps} />
			</ScrollBody>
		</RecordsGate>
	);
}

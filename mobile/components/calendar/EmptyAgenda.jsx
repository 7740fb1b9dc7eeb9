import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { useRefresh } from '@/hooks/records/useRefresh';

/** A `view` without appointments. Each of `onAdd` and `onClearFilter` adds its button. */
export function EmptyAgenda({ view, onAdd, onClearFilter }) {
	const { t } = useTranslation();
	const isLoaded = useIsLoaded('appointment');
	const refreshProps = useRefresh();

	function getMessage() {
		if (onClearFilter) return t('calendar.empty.mineMessage');
		return t(onAdd ? 'calendar.empty.message' : 'calendar.empty.readOnlyMessage');
	}

	return (
		<ScrollBody {...refreshProps}>
			{isLoaded ? (
				<EmptyState
					icon="calendar-clear-outline"
					title={t(`calendar.empty.${view}`)}
					message={getMessage()}
					actionLabel={t('calendar.add')}
					onAction={onAdd}
				>
					{onClearFilter ? (
						<Button
							variant="plain"
							label={t('calendar.empty.showEveryone')}
							onPress={onClearFilter}
						/>
					) : null}
				</EmptyState>
			) : (
				<SkeletonList />
			)}
		</ScrollBody>
	);
}

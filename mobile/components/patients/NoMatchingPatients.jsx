import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

/** Explains whether `query`, `filter` or both emptied the list, and offers to widen it. */
export function NoMatchingPatients({ query, filter, onClearQuery, onClearFilter }) {
	const { t } = useTranslation();

	if (query === '') {
		const isReview = filter === 'review';
		return (
			<EmptyState
				icon={isReview ? 'checkmark-done' : 'flag-outline'}
				title={t(`patients.noMatch.${filter}`)}
				message={t(
					isReview ? 'patients.noMatch.reviewMessage' : 'patients.noMatch.priorityMessage',
				)}
				actionLabel={t('patients.noMatch.showAll')}
				onAction={onClearFilter}
			/>
		);
	}

	const isFiltered = filter !== 'all';
	return (
		<EmptyState
			icon="search"
			title={t('patients.noMatch.title', { query })}
			message={
				isFiltered
					? t('patients.noMatch.filteredMessage', { filter: t(`patients.filters.${filter}`) })
					: t('patients.noMatch.message')
			}
			actionLabel={t(isFiltered ? 'patients.noMatch.searchAll' : 'patients.noMatch.showAll')}
			onAction={isFiltered ? onClearFilter : onClearQuery}
		/>
	);
}

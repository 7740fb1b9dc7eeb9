import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreRow } from '@/components/scores/ScoreRow';
import { SectionedList } from '@/components/ui/VirtualList';
import { formatSpecialty } from '@/lib/templates/formatTemplate';

/** Virtualised `groups` of scores. The list returns to its top when `scrollResetKey` changes. */
export function ScoreList({ groups, scrollResetKey, bottomInset, emptyState, onSelect }) {
	const { t } = useTranslation();
	const listRef = useRef(null);
	const sections = useMemo(
		() =>
			groups.map(({ key, specialty, templates }) => ({
				key,
				title: specialty
					? formatSpecialty(specialty)
					: t(`scores.groups.${key}`, { count: templates.length }),
				items: templates,
			})),
		[groups, t],
	);

	useEffect(() => {
		listRef.current.scrollToOffset({ offset: 0, animated: false });
	}, [scrollResetKey]);

	return (
		<SectionedList
			ref={listRef}
			sections={sections}
			renderRow={(template) => <ScoreRow template={template} onSelect={onSelect} />}
			ListEmptyComponent={emptyState}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 + bottomInset }}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
		/>
	);
}

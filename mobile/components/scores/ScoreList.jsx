import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreRow } from '@/components/scores/ScoreRow';
import { GroupedCell } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatSpecialty } from '@/lib/formatTemplate';

function GroupHeading({ group }) {
	const { t } = useTranslation();
	return (
		<Text variant="label" role="heading" className="px-0.5 pb-2 pt-4">
			{group.specialty
				? formatSpecialty(group.specialty)
				: t(`scores.groups.${group.key}`, { count: group.templates.length })}
		</Text>
	);
}

/** Virtualised `groups` of scores. The list returns to its top when `scrollResetKey` changes. */
export function ScoreList({ groups, scrollResetKey, bottomInset, emptyState, onSelect }) {
	const listRef = useRef(null);
	const rows = useMemo(
		() => groups.flatMap((group) => group.templates.map((template) => ({ group, template }))),
		[groups],
	);

	useEffect(() => {
		listRef.current.scrollToOffset({ offset: 0, animated: false });
	}, [scrollResetKey]);

	function renderRow({ item: { group, template } }) {
		const isFirst = template === group.templates[0];
		return (
			<>
				{isFirst ? <GroupHeading group={group} /> : null}
				<GroupedCell isFirst={isFirst} isLast={template === group.templates.at(-1)}>
					<ScoreRow template={template} onSelect={onSelect} />
				</GroupedCell>
			</>
		);
	}

	return (
		<FlashList
			ref={listRef}
			data={rows}
			keyExtractor={({ group, template }) => `${group.key}/${template.id}`}
			renderItem={renderRow}
			ListEmptyComponent={emptyState}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 + bottomInset }}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
		/>
	);
}
